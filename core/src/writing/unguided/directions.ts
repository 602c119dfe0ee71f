import { memoizeByIdentity } from "../memoize.ts";
import { getDirection } from "../polyline.ts";
import type { StrokeProfile } from "../stroke-profile.ts";

/** How many segments earlier or later than the reference's a corner may come. */
const MAX_WARP = 4;
const WARP_STEP_COST = 0.02;

const getDirections = memoizeByIdentity(({ samples }: StrokeProfile) =>
  samples.slice(1).map((sample, index) => getDirection(samples[index]!, sample)),
);

/**
 * Compares the directions that two strokes take in turn, by dynamic time warping, so that a corner
 * still matches when its arms have other proportions. Returns 0 for equal directions, and about 1
 * for perpendicular ones.
 */
export function compareDirections(drawn: StrokeProfile, reference: StrokeProfile): number {
  const referenceDirections = getDirections(reference);
  const count = referenceDirections.length;
  /** `costs[j]` is the cheapest match of the drawn segments so far with the first `j` others. */
  let costs = [0, ...Array<number>(count).fill(Infinity)];
  getDirections(drawn).forEach(({ x, y }, i) => {
    const nextCosts = Array<number>(count + 1).fill(Infinity);
    const end = Math.min(count, i + MAX_WARP + 1);
    for (let j = Math.max(0, i - MAX_WARP); j < end; j++) {
      const other = referenceDirections[j]!;
      const warpCost = Math.min(costs[j + 1]!, nextCosts[j]!) + WARP_STEP_COST;
      nextCosts[j + 1] = 1 - x * other.x - y * other.y + Math.min(costs[j]!, warpCost);
    }
    costs = nextCosts;
  });
  return Math.sqrt(Math.max(0, costs[count]!) / count);
}
