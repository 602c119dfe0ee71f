import type { Candidate } from "./candidates.ts";
import type { DrawnStroke } from "./drawing.ts";
import { findNearestStroke } from "./nearest-stroke.ts";

/** Pairs the strokes one to one, nearest first, and returns their mean distance plus the penalty. */
export function getMatchCost(candidate: Candidate, strokes: readonly DrawnStroke[]): number {
  const matches = strokes
    .map((stroke) => ({ stroke, nearest: findNearestStroke(candidate, stroke) }))
    .sort((a, b) => a.nearest.distance - b.nearest.distance);

  const pairedIndexes = new Set<number>();
  let distanceSum = 0;
  for (const { stroke, nearest } of matches) {
    const { index, distance } = pairedIndexes.has(nearest.index)
      ? findNearestStroke(candidate, stroke, pairedIndexes)
      : nearest;
    pairedIndexes.add(index);
    distanceSum += distance;
  }
  return distanceSum / strokes.length + candidate.penalty;
}
