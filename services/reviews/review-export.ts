import { areDigestsEqual, type Review } from "@sumizora/core";

import type { UserApi } from "@/services/api/user-api";
import { createLogDownload } from "@/services/reviews/log-download";
import type { ReviewHistory } from "@/services/reviews/review-history";
import type { ReviewQueue } from "@/services/reviews/review-queue";

interface ExportedReviews {
  reviews: Review[];
  /** Synced reviews that were evicted from the cache and could not be downloaded. */
  missingCount: number;
}

/** Returns a function that loads the whole log, and downloads it if chunks have been evicted. */
export function createReviewExport(api: UserApi, queue: ReviewQueue, history: ReviewHistory) {
  const download = createLogDownload(api);

  /** Returns no reviews when the download fails. The next call resumes it. */
  async function tryDownloadReviews(): Promise<Review[]> {
    const log = await download.downloadRemainingPages().catch(() => undefined);
    if (log) download.discardPages();
    return log?.reviews ?? [];
  }

  return async function exportReviews(): Promise<ExportedReviews> {
    // All three are read in one task, so a concurrent sync cannot move a review between them.
    const { digest } = history.getCheckpoint();
    const queuedReviews = queue.listReviews();
    const cached = await history.readCachedReviews();

    const downloaded = areDigestsEqual(cached.digest, digest) ? [] : await tryDownloadReviews();
    const reviewsById = new Map([...downloaded, ...cached.reviews].map((row) => [row.id, row]));
    const missingCount = Math.max(0, digest.count - reviewsById.size);
    queuedReviews.forEach((review) => reviewsById.set(review.id, review));
    return { reviews: [...reviewsById.values()], missingCount };
  };
}
