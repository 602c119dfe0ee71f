import { MS_PER_DAY } from "./dates.ts";
import type { ItemState } from "./types.ts";

/** An item is due for review when its recall probability is below this value. */
export const DUE_PROBABILITY = 0.85;

const DUE_DECAY = -Math.log(DUE_PROBABILITY);

export function isLearned(state: ItemState | undefined): boolean {
  return state !== undefined && state.stage !== "unseen";
}

/** Returns Δt / stability at epoch milliseconds `now`, or Infinity for an unseen item. */
export function getDecay({ lastReviewedAt, stability }: ItemState, now: number): number {
  if (lastReviewedAt === null) return Infinity;
  // Clamping a negative Δt to 0 would exclude an item from sessions until a future timestamp.
  return Math.abs(now - lastReviewedAt) / MS_PER_DAY / stability;
}

export function getRecallProbability(state: ItemState, now: number): number {
  return Math.exp(-getDecay(state, now));
}

/** Tells whether the item is not due, so that a pass at `now` does not increase its stability. */
export function isPracticeRecall(state: ItemState, now: number): boolean {
  return getDecay(state, now) <= DUE_DECAY;
}
