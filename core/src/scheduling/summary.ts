import type { Review } from "../contract/reviews.ts";

export interface SessionSummary {
  /** Every item that was answered, once. */
  itemIds: string[];
  /** Items whose lesson was completed. */
  newIds: string[];
  forgottenIds: string[];
  xp: number;
  durationMs: number;
}

export function summarizeSession(reviews: readonly Review[]): SessionSummary {
  return {
    itemIds: getUniqueIds(reviews),
    newIds: getUniqueIds(reviews.filter(({ kind }) => kind === "lesson")),
    forgottenIds: getUniqueIds(
      reviews.filter(({ kind, result }) => kind === "recall" && result === "fail"),
    ),
    xp: reviews.reduce((sum, { xp }) => sum + xp, 0),
    durationMs: reviews.reduce((sum, { durationMs }) => sum + durationMs, 0),
  };
}

function getUniqueIds(reviews: readonly Review[]): string[] {
  return [...new Set(reviews.map(({ kanjiId }) => kanjiId))];
}
