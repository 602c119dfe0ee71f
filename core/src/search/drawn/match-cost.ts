import type { Candidate } from "./candidates.ts";
import type { DrawnStroke } from "./drawing.ts";
import { findNearestStroke } from "./nearest-stroke.ts";

/** Pairs the strokes one to one, nearest first. Returns each one's distance, if it has a partner. */
export function pairStrokes(
  candidate: Candidate,
  strokes: readonly DrawnStroke[],
): (number | undefined)[] {
  const matches = strokes.map((stroke) => ({
    stroke,
    nearest: findNearestStroke(candidate, stroke),
  }));
  const pairedIndexes = new Set<number>();
  for (const match of [...matches].sort((a, b) => a.nearest.distance - b.nearest.distance)) {
    if (pairedIndexes.has(match.nearest.index)) {
      match.nearest = findNearestStroke(candidate, match.stroke, pairedIndexes);
    }
    pairedIndexes.add(match.nearest.index);
  }
  return matches.map(({ nearest }) => (nearest.index === -1 ? undefined : nearest.distance));
}

/** Returns the mean distance of the paired strokes, with 1 for a stray one, plus the penalty. */
export function getMatchCost(candidate: Candidate, strokes: readonly DrawnStroke[]): number {
  const distances = pairStrokes(candidate, strokes).map((distance) => distance ?? 1);
  return distances.reduce((sum, distance) => sum + distance) / strokes.length + candidate.penalty;
}
