import { MS_PER_DAY } from "./dates.ts";
import type { ItemState } from "./types.ts";

/** An item is due for review when its recall probability is below this value. */
export const DUE_PROBABILITY = 0.85;

export function isLearned(state: ItemState | undefined): boolean {
  return state !== undefined && state.stage !== "unseen";
}

/** Returns exp(−Δt / stability) at epoch milliseconds `now`, or 0 for an unseen item. */
export function getRecallProbability(state: ItemState, now: number): number {
  if (state.lastReviewedAt === null) return 0;
  // Clamping a negative Δt to 0 would exclude an item from sessions until a future timestamp.
  const elapsedDays = Math.abs(now - state.lastReviewedAt) / MS_PER_DAY;
  return Math.exp(-elapsedDays / state.stability);
}

/** Tells whether a recall card at `now` is too early for a pass to increase stability. */
export function isPracticeRecall(state: ItemState, now: number): boolean {
  return getRecallProbability(state, now) >= DUE_PROBABILITY;
}
