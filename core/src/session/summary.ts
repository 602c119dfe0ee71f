import type { Review } from "../contract/reviews.ts";
import { getReviewRule, isStudyReview } from "../progress/grading.ts";
import { getSubjectId } from "../progress/order.ts";
import type { StudySession } from "./state.ts";

export interface SessionSummary {
  /** Every item that was answered, once. */
  itemIds: string[];
  /** Items whose lesson was completed. */
  newIds: string[];
  /** Items whose meaning or writing was forgotten. */
  forgottenIds: string[];
  /** Every word that was shown or answered, once. */
  wordIds: string[];
  forgottenWordIds: string[];
  /** False when items were only marked as known. */
  countsForStreak: boolean;
  xp: number;
  durationMs: number;
}

export function summarizeSession({ reviews, unrecordedDurationMs }: StudySession): SessionSummary {
  const listIds = (isIncluded: (review: Review) => boolean) => [
    ...new Set(reviews.filter(isIncluded).map(getSubjectId)),
  ];
  return {
    itemIds: listIds((review) => getReviewRule(review)?.subject === "item"),
    newIds: listIds(({ kind }) => kind === "lesson"),
    forgottenIds: listIds(isItemForgotten),
    wordIds: listIds((review) => getReviewRule(review)?.subject === "word"),
    forgottenWordIds: listIds(({ kind, result }) => kind === "word-recall" && result === "fail"),
    countsForStreak: reviews.some(isStudyReview),
    xp: reviews.reduce((sum, { xp }) => sum + xp, 0),
    durationMs: reviews.reduce((sum, { durationMs }) => sum + durationMs, unrecordedDurationMs),
  };
}

function isItemForgotten({ kind, result, remembered }: Review): boolean {
  return (kind === "recall" && result === "fail") || remembered === false;
}
