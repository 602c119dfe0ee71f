import type { Polyline } from "../polyline.ts";
import { createSkeleton, measureFeature, type Skeleton } from "./features.ts";
import type { Rival, StrokeDifference } from "./types.ts";

/** A drawing that lies between two kanji is accepted as the expected one. */
const MIN_TOTAL_VOTE = 2.5;

/** A finished drawing that shows a rival rather than the kanji. */
export interface Confusion {
  strokes: readonly Polyline[];
  rivalId: string;
  /** The difference that best explains it. */
  difference: StrokeDifference;
}

/** Compares a finished drawing with each rival, only where the two models differ. */
export function findConfusion(
  rivals: readonly Rival[],
  strokes: readonly Polyline[],
): Confusion | undefined {
  if (rivals.length === 0) return undefined;
  const skeleton = createSkeleton(strokes);
  let confusion: Confusion | undefined;
  let highestTotal = MIN_TOTAL_VOTE;
  for (const { id, differences } of rivals) {
    const votes = differences.map((difference) => getVote(skeleton, difference));
    const total = votes.reduce((sum, vote) => sum + vote, 0);
    if (total <= highestTotal) continue;
    confusion = { strokes, rivalId: id, difference: selectExplanation(differences, votes) };
    highestTotal = total;
  }
  return confusion;
}

/** Positive for the rival. A vote never exceeds the distance between the two models' values. */
function getVote(skeleton: Skeleton, difference: StrokeDifference): number {
  const measured = measureFeature(skeleton, difference);
  return Math.abs(measured - difference.value) - Math.abs(measured - difference.rivalValue);
}

/** How two strokes relate is easier to remember than one stroke's form, so it counts double. */
function selectExplanation(differences: StrokeDifference[], votes: number[]): StrokeDifference {
  const scores = differences.map(
    ({ strokeIndex, otherIndex }, i) => votes[i]! * (strokeIndex === otherIndex ? 1 : 2),
  );
  return differences[scores.indexOf(Math.max(...scores))]!;
}
