import type { Kanji } from "../catalogue/types.ts";
import { canReviewItem } from "../scheduling/scope.ts";
import type { StudyScope } from "../scheduling/types.ts";
import { getDistance, getEndpoints } from "../writing/polyline.ts";
import { flattenPath } from "../writing/svg-path.ts";

/** A stroke is marked when it is at least this share as far from the other kanji as the farthest. */
const DIFFERENCE_SHARE = 0.5;

/** Returns the learned item that `kanji` is most likely to be confused with. */
export function findLearnedLookAlike(kanji: Kanji, scope: StudyScope): string | undefined {
  const mistakenForIds = scope.itemStates.get(kanji.id)?.mistakenForIds ?? [];
  return [...mistakenForIds, ...kanji.lookAlikeIds].find((id) => canReviewItem(id, scope));
}

/** Returns the parts of `kanji` that `other` lacks, or none if the two share no part. */
export function getDifferingPartIds(kanji: Kanji, other: Kanji): string[] {
  const otherIds = [other.id, ...other.componentIds];
  const partIds = kanji.componentIds.filter((id) => !otherIds.includes(id));
  return partIds.length < kanji.componentIds.length ? partIds : [];
}

/** Returns the strokes of the differing parts, or else those least like any stroke of `other`. */
export function getDifferingStrokeIndexes(kanji: Kanji, other: Kanji): number[] {
  const partIds = getDifferingPartIds(kanji, other);
  if (partIds.length > 0 || getDifferingPartIds(other, kanji).length > 0) {
    return kanji.parts.flatMap(({ id, strokeIndexes }) =>
      partIds.includes(id) ? strokeIndexes : [],
    );
  }
  const otherEndpoints = listEndpoints(other);
  const distances = listEndpoints(kanji).map(([start, end]) =>
    Math.min(
      ...otherEndpoints.map(
        ([otherStart, otherEnd]) => getDistance(start, otherStart) + getDistance(end, otherEnd),
      ),
    ),
  );
  const threshold = DIFFERENCE_SHARE * Math.max(...distances);
  return distances.flatMap((distance, index) => (distance >= threshold ? index : []));
}

function listEndpoints({ strokes }: Kanji) {
  return strokes.map((path) => getEndpoints(flattenPath(path)));
}
