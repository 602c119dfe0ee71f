import type { Review, ReviewKind } from "../contract/reviews.ts";
import { getLocalDate } from "./dates.ts";
import { REVIEW_RULES } from "./grading.ts";
import { getLastOrder } from "./order.ts";
import type { Progress } from "./types.ts";

/** The fields of a review that a screen supplies. */
export type ReviewInput = { kind: ReviewKind } & Pick<
  Review,
  "kanjiId" | "result" | "durationMs" | "sessionId" | "wordId" | "remembered" | "mistakenForId"
>;

interface NewReview extends ReviewInput {
  id: string;
  /** Epoch milliseconds. */
  now: number;
  timeZone: string;
}

/** Creates a review that sorts after every review of the same item or word in `progress`. */
export function createReview(input: NewReview, progress: Progress): Review {
  const { id, kanjiId, kind, result, durationMs, sessionId, now, timeZone } = input;
  const { wordId, remembered, mistakenForId } = input;
  const { xp, maxDurationMs } = REVIEW_RULES[kind];
  return {
    id,
    kanjiId,
    kind,
    result,
    durationMs: Math.min(maxDurationMs, Math.max(0, Math.round(durationMs))),
    xp: xp[result],
    at: new Date(now).toISOString(),
    day: getLocalDate(now, timeZone),
    order: Math.max(Math.floor(now), getLastOrder(progress, input) + 1),
    sessionId,
    timeZone,
    ...(wordId !== undefined && { wordId }),
    ...(remembered !== undefined && { remembered }),
    ...(mistakenForId !== undefined && { mistakenForId }),
  };
}
