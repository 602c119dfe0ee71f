import { Injectable } from "@nestjs/common";
import { REVIEW_PAGE_SIZE, type ReviewBatchResponse, type ReviewPage } from "@sumizora/core";

import { ApiError } from "../http/api-error.ts";
import { SettingsStore } from "../settings/settings.store.ts";
import { readPage } from "../sync/sync-store.ts";
import { normalizeReview, validateBatch } from "./review-upload.ts";
import { ReviewStore } from "./review.store.ts";

@Injectable()
export class ReviewsService {
  constructor(
    private readonly reviewStore: ReviewStore,
    private readonly settingsStore: SettingsStore,
  ) {}

  async uploadReviews(userId: string, batch: unknown[]): Promise<ReviewBatchResponse> {
    const { uploads, rejected } = validateBatch(batch);
    const needsTimeZone = uploads.some((upload) => upload.day === undefined);
    const settings = needsTimeZone ? await this.settingsStore.getSettings(userId) : {};
    const reviews = uploads.map((upload) => normalizeReview(upload, settings.timeZone?.value));
    const isStored = await this.reviewStore.appendReviews(userId, reviews);
    if (!isStored) throw new ApiError("payload_too_large", { message: "This account is full." });
    return { acceptedIds: reviews.map((review) => review.id), rejected };
  }

  async downloadReviews(userId: string, after: number): Promise<ReviewPage> {
    const range = { after, limit: REVIEW_PAGE_SIZE };
    const { rows: reviews, ...page } = await readPage(this.reviewStore, userId, range);
    return { reviews, ...page };
  }
}
