import { compareStrings } from "../compare-strings.ts";
import type { Review } from "../contract/reviews.ts";
import { getReviewRule } from "./grading.ts";
import type { Progress } from "./types.ts";

type ReviewSubject = Pick<Review, "kind" | "kanjiId" | "wordId">;

/** Returns the id of the word or the item that `review` grades. */
export function getSubjectId(review: ReviewSubject): string {
  const { kanjiId, wordId = kanjiId } = review;
  return getReviewRule(review)?.subject === "word" ? wordId : kanjiId;
}

/** Returns the highest `order` that `progress` has applied to the subject of `review`. */
export function getLastOrder(progress: Progress, review: ReviewSubject): number {
  const rule = getReviewRule(review);
  if (!rule) return -Infinity;
  const states = rule.subject === "word" ? progress.wordStates : progress.itemStates;
  return states.get(getSubjectId(review))?.lastOrder ?? -Infinity;
}

/** Raises each `order` where needed, so that it follows the earlier reviews of its subject. */
export function sequenceReviews(progress: Progress, reviews: readonly Review[]): Review[] {
  const lastOrders = new Map<string, number>();
  return reviews.map((review) => {
    const subjectId = getSubjectId(review);
    const lastOrder = lastOrders.get(subjectId) ?? getLastOrder(progress, review);
    const order = Math.max(review.order, lastOrder + 1);
    lastOrders.set(subjectId, order);
    return { ...review, order };
  });
}

export function sortUniqueReviews(reviews: readonly Review[]): Review[] {
  return [...reviews]
    .sort((a, b) => a.order - b.order || compareStrings(a.id, b.id))
    .filter((review, index, sorted) => review.id !== sorted[index + 1]?.id);
}
