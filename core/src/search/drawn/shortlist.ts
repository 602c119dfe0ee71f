import type { Candidate } from "./candidates.ts";
import type { DrawnStroke } from "./drawing.ts";
import { findNearestStroke } from "./nearest-stroke.ts";

const SHORTLIST_LENGTH = 60;

/**
 * A beam search: compares one drawn stroke at a time with every surviving candidate, and drops
 * nearly half. `strokes` start with the longest, which are the most distinctive.
 */
export function selectShortlist(
  candidates: readonly Candidate[],
  strokes: readonly DrawnStroke[],
): Candidate[] {
  let beam = candidates.map((candidate) => ({ candidate, cost: 0 }));

  function pruneBeam(length: number): void {
    if (beam.length <= length) return;
    const maxCost = new Float64Array(beam.map((entry) => entry.cost)).sort()[length - 1]!;
    beam = beam.filter((entry) => entry.cost <= maxCost);
  }

  for (const stroke of strokes) {
    if (beam.length <= SHORTLIST_LENGTH) break;
    for (const entry of beam) {
      entry.cost += entry.candidate.penalty + findNearestStroke(entry.candidate, stroke).distance;
    }
    pruneBeam(Math.floor((beam.length + SHORTLIST_LENGTH) / 2));
  }
  pruneBeam(SHORTLIST_LENGTH);
  return beam.map((entry) => entry.candidate);
}
