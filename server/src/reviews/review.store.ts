import type { Review } from "@sumizora/core";

import { SyncStore } from "../sync/sync-store.ts";

export abstract class ReviewStore extends SyncStore<Review> {
  /** Atomically inserts the reviews whose ids the user does not have, and advances the head. */
  abstract appendReviews(userId: string, reviews: Review[]): Promise<void>;
}
