import { Injectable } from "@nestjs/common";
import { addToDigest, type Review } from "@sumizora/core";
import { MAX_REVIEW_COUNT, type ReviewStore } from "@sumizora/server/reviews/review.store.ts";
import type { SequenceRange } from "@sumizora/server/sync/sync-store.ts";

import { listRange } from "./memory-collection.ts";
import { MemoryDatabase } from "./memory-database.ts";

@Injectable()
export class MemoryReviewStore implements ReviewStore {
  constructor(private readonly database: MemoryDatabase) {}

  async appendReviews(userId: string, reviews: Review[]) {
    const collection = this.database.getUser(userId).reviews;
    if (collection.head.count >= MAX_REVIEW_COUNT) return false;
    for (const review of reviews) {
      if (collection.entries.has(review.id)) continue;
      const sequence = collection.head.cursor + 1;
      collection.entries.set(review.id, { sequence, row: review });
      collection.head = { cursor: sequence, ...addToDigest(collection.head, [review.id]) };
    }
    this.database.scheduleSave();
    return true;
  }

  async getHead(userId: string) {
    return this.database.getUser(userId).reviews.head;
  }

  async listRows(userId: string, range: SequenceRange) {
    return listRange(this.database.getUser(userId).reviews, range);
  }
}
