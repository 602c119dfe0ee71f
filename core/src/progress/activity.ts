import { compareStrings } from "../compare-strings.ts";
import type { Review } from "../contract/reviews.ts";
import type { ActivityTotals, DayActivity, LocalDate, Progress } from "./types.ts";

// 24 bits distinguish the sessions of a few days, and keep the snapshot small.
const SESSION_KEY_LENGTH = 6;

export function getDayKey(date: LocalDate, timeZone?: string | null): string {
  return `${date} ${timeZone ?? ""}`;
}

export function createEmptyDay({ day, timeZone }: Review): DayActivity {
  const period = { date: day, timeZone: timeZone ?? null, firstAt: Infinity, lastAt: -Infinity };
  return { ...period, reviews: 0, xp: 0, durationMs: 0, sessions: [] };
}

export function listDaysInTimeOrder(days: Progress["days"]): DayActivity[] {
  return [...days.values()].sort((a, b) => a.firstAt - b.firstAt);
}

/** Adds `review` to `totals` in place. */
export function addToTotals(totals: ActivityTotals, review: Review): void {
  totals.reviews += 1;
  totals.xp += review.xp;
  totals.durationMs += review.durationMs;
}

/** Adds `review` to `day` in place. `sessions` is replaced, so a shallow copy is safe to pass. */
export function addToDay(day: DayActivity, review: Review): void {
  const time = Date.parse(review.at);
  day.firstAt = Math.min(day.firstAt, time);
  day.lastAt = Math.max(day.lastAt, time);
  addToTotals(day, review);
  if (review.sessionId === null) return;
  const key = review.sessionId.slice(-SESSION_KEY_LENGTH);
  const durationsByKey = new Map(day.sessions);
  durationsByKey.set(key, (durationsByKey.get(key) ?? 0) + review.durationMs);
  day.sessions = [...durationsByKey].sort(([a], [b]) => compareStrings(a, b));
}
