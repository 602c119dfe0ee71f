import type { Kanji } from "../../core/src/catalogue/types.ts";
import type { KanjiShape } from "../../core/src/writing/model.ts";
import { getDistance, type Polyline } from "../../core/src/writing/polyline.ts";
import { createSkeleton, type Skeleton } from "../../core/src/writing/rivals/features.ts";
import type { Rival } from "../../core/src/writing/rivals/types.ts";
import { flattenPath } from "../../core/src/writing/svg-path.ts";
import { checkUnguidedStroke } from "../../core/src/writing/unguided/check-unguided-stroke.ts";
import { groupByKeys } from "../content/group-by.ts";
import { listDifferences } from "./differences.ts";

/** A rival's stroke lies no further from the kanji's, by the mean of its two ends. */
const MAX_STROKE_DISTANCE = 30;
/** A rival's model may have a miss, since a hand's version of it may have none. */
const MAX_MISS_COUNT = 1;
const MAX_LOOK_ALIKE_MISS_COUNT = 2;

type Item = KanjiShape & Pick<Kanji, "id" | "lookAlikeIds" | "formOfId">;

/** An item's model as a drawing. */
interface Drawing {
  item: Item;
  strokes: readonly Polyline[];
  skeleton: Skeleton;
}

/** Returns each item's rivals. */
export function findRivals(items: readonly Item[]): Map<string, Rival[]> {
  const drawings = items.map((item) => createDrawing(item, item.strokes.map(flattenPath)));
  const drawingsByStrokeCount = groupByKeys(drawings, ({ strokes }) => [`${strokes.length}`]);
  return new Map(
    drawings.map((target) => [
      target.item.id,
      selectRivals(target, drawingsByStrokeCount.get(`${target.strokes.length}`) ?? []),
    ]),
  );
}

function createDrawing(item: Item, strokes: readonly Polyline[]): Drawing {
  return { item, strokes, skeleton: createSkeleton(strokes) };
}

function selectRivals(target: Drawing, candidates: readonly Drawing[]): Rival[] {
  return candidates.flatMap((candidate) => {
    const drawing = findPassableDrawing(target, candidate);
    const differences = drawing ? listDifferences(target.skeleton, drawing.skeleton) : [];
    return differences.length > 0 ? { id: candidate.item.id, differences } : [];
  });
}

function findPassableDrawing(target: Drawing, candidate: Drawing): Drawing | undefined {
  // A variant form, such as 𠆢, neither is a rival nor has its base item as one.
  const { id, formOfId } = candidate.item;
  if (formOfId || id === target.item.id || id === target.item.formOfId) return undefined;
  if (isPassable(candidate, target, MAX_MISS_COUNT)) return candidate;
  if (!target.item.lookAlikeIds.includes(id)) return undefined;
  // 石 with its sweep drawn too high is 右, although 右 has another stroke order.
  return [reorderStrokes(candidate, target), candidate].find((drawing) =>
    isPassable(drawing, target, MAX_LOOK_ALIKE_MISS_COUNT),
  );
}

function isPassable(
  { strokes, skeleton }: Drawing,
  target: Drawing,
  maxMissCount: number,
): boolean {
  const distances: number[] = [];
  for (const stroke of skeleton) {
    const distance = getStrokeDistance(stroke, target.skeleton[distances.length]!);
    if (distance > MAX_STROKE_DISTANCE) return false;
    distances.push(distance);
  }

  let missCount = 0;
  // The furthest strokes are the likeliest misses, which end most searches at once.
  for (const index of [...strokes.keys()].sort((a, b) => distances[b]! - distances[a]!)) {
    if (!checkUnguidedStroke(target.item, strokes[index]!, strokes.slice(0, index)).ok) missCount++;
    if (missCount > maxMissCount) return false;
  }
  return true;
}

/** Puts each stroke in the place of the nearest stroke of `target`, nearest pairs first. */
function reorderStrokes(candidate: Drawing, target: Drawing): Drawing {
  const pairs = target.skeleton
    .flatMap((stroke, targetIndex) =>
      candidate.skeleton.map((other, index) => ({
        targetIndex,
        stroke: candidate.strokes[index]!,
        distance: getStrokeDistance(stroke, other),
      })),
    )
    .sort((a, b) => a.distance - b.distance);
  const strokes: Polyline[] = [];
  for (const { targetIndex, stroke } of pairs) {
    if (!strokes.includes(stroke)) strokes[targetIndex] ??= stroke;
  }
  return createDrawing(candidate.item, strokes);
}

function getStrokeDistance(a: Polyline, b: Polyline): number {
  return (getDistance(a[0]!, b[0]!) + getDistance(a.at(-1)!, b.at(-1)!)) / 2;
}
