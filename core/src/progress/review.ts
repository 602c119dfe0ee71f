import type { Review, ReviewKind, ReviewResult } from "../contract/reviews.ts";
import { getLocalDate } from "./dates.ts";
import type { Progress } from "./types.ts";

export const REVIEW_XP: Record<ReviewKind, Record<ReviewResult, number>> = {
  lesson: { pass: 10, fail: 10 },
  recall: { pass: 5, fail: 1 },
  writing: { pass: 8, fail: 0 },
  known: { pass: 0, fail: 0 },
};

// A card that is left open must not count as hours of study.
const MAX_DURATION_MS: Record<ReviewKind, number> = {
  lesson: 180_000,
  recall: 60_000,
  writing: 180_000,
  known: 0,
};

/** The fields of a review that a screen supplies. */
export type ReviewInput = Pick<Review, "kanjiId" | "kind" | "result" | "durationMs" | "sessionId">;

interface NewReview extends ReviewInput {
  id: string;
  /** Epoch milliseconds. */
  now: number;
  timeZone: string;
}

/** Creates a review that sorts after every review of the same item in `progress`. */
export function createReview(
  { id, kanjiId, kind, result, durationMs, sessionId, now, timeZone }: NewReview,
  progress: Progress,
): Review {
  const lastOrder = progress.itemStates.get(kanjiId)?.lastOrder ?? 0;
  return {
    id,
    kanjiId,
    kind,
    result,
    durationMs: Math.min(MAX_DURATION_MS[kind], Math.max(0, Math.round(durationMs))),
    xp: REVIEW_XP[kind][result],
    at: new Date(now).toISOString(),
    day: getLocalDate(now, timeZone),
    order: Math.max(Math.floor(now), lastOrder + 1),
    sessionId,
  };
}
