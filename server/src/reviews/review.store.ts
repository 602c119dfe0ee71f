import type { Review } from "@sumizora/core";

import { SyncStore } from "../sync/sync-store.ts";

/** Bounds one account's storage. A learner who answers 100 cards a day reaches it in 27 years. */
export const MAX_REVIEW_COUNT = 1_000_000;

/** Scoped by user id. */
export abstract class ReviewStore extends SyncStore<Review, string> {
  /**
   * Atomically inserts the reviews whose ids the user does not have, and advances the head.
   * Returns false, and inserts nothing, if the user already has MAX_REVIEW_COUNT reviews.
   */
  abstract appendReviews(userId: string, reviews: Review[]): Promise<boolean>;
}
