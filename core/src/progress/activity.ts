import type { Review } from "../contract/reviews.ts";
import type { ActivityTotals, DayActivity } from "./types.ts";

// 24 bits distinguish the sessions of one day, and keep the snapshot small.
const SESSION_KEY_LENGTH = 6;

export function createEmptyDay(): DayActivity {
  return { reviews: 0, xp: 0, durationMs: 0, sessionDurationMs: 0, sessionKeys: [] };
}

/** Adds `review` to `totals` in place. */
export function addToTotals(totals: ActivityTotals, review: Review): void {
  totals.reviews += 1;
  totals.xp += review.xp;
  totals.durationMs += review.durationMs;
}

/** Adds `review` to `day` in place. `sessionKeys` is replaced, so a shallow copy is safe to pass. */
export function addToDay(day: DayActivity, review: Review): void {
  addToTotals(day, review);
  if (review.sessionId === null) return;
  day.sessionDurationMs += review.durationMs;
  const sessionKey = review.sessionId.slice(-SESSION_KEY_LENGTH);
  if (!day.sessionKeys.includes(sessionKey)) {
    day.sessionKeys = [...day.sessionKeys, sessionKey].sort();
  }
}
