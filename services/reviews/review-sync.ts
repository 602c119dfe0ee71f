import { MAX_REVIEW_BATCH_SIZE, type Review } from "@sumizora/core";
import { createStore } from "zustand/vanilla";

import type { UserApi } from "@/services/api/user-api";
import { getReviewIds } from "@/services/reviews/checkpoint";
import { createLogDownload } from "@/services/reviews/log-download";
import type { ReviewHistory } from "@/services/reviews/review-history";
import type { ReviewQueue } from "@/services/reviews/review-queue";
import { splitIntoBatches } from "@/services/split-into-batches";

export function createReviewSync(api: UserApi, queue: ReviewQueue, history: ReviewHistory) {
  const downloadStore = createStore(() => ({ downloadedCount: 0, totalCount: 0 }));
  const fullDownload = createLogDownload(api, reportProgress);
  let needsFullSync = false;

  function reportProgress(downloadedCount: number, totalCount: number) {
    downloadStore.setState({ downloadedCount, totalCount });
  }

  /** Returns the ids that the server rejected. */
  async function uploadReviews(reviews: readonly Review[]): Promise<string[]> {
    const rejectedIds: string[] = [];
    for (const batch of splitIntoBatches(reviews, MAX_REVIEW_BATCH_SIZE)) {
      const { rejected } = await api.uploadReviews(batch);
      const rejections = rejected.flatMap(({ id, reason }) => (id ? { id, reason } : []));
      queue.rejectReviews(rejections.filter(({ id }) => queue.hasReview(id)));
      rejectedIds.push(...rejections.map(({ id }) => id));
    }
    return rejectedIds;
  }

  /** Stores each page. Returns false when the history cannot be extended. */
  async function downloadNewReviews(cursor = history.getCheckpoint().cursor): Promise<boolean> {
    const page = await api.fetchReviewPage(cursor);
    if (!(await history.addPage(page))) return false;
    reportProgress(history.getCheckpoint().digest.count, page.digest.count);
    return page.hasMore ? downloadNewReviews(page.cursor) : true;
  }

  /**
   * A review leaves the queue only when it comes back in a download. One follows each batch, so an
   * interrupted upload resumes. Returns false when a full sync is needed.
   */
  async function syncIncrementally(): Promise<boolean> {
    const batches = splitIntoBatches(queue.listUploadable(), MAX_REVIEW_BATCH_SIZE);
    if (batches.length === 0) return downloadNewReviews();
    for (const batch of batches) {
      await uploadReviews(batch);
      if (!(await downloadNewReviews()) || getReviewIds(batch).some(queue.hasReview)) return false;
    }
    return true;
  }

  /** Downloads the whole log and resends what it lacks, which repairs a restored server. */
  async function syncFully() {
    const serverIds = new Set(getReviewIds((await fullDownload.downloadRemainingPages()).reviews));
    const { reviews: cachedReviews } = await history.readCachedReviews();
    const localReviews = [...cachedReviews, ...queue.listUploadable()];
    const missingReviews = localReviews.filter(({ id }) => !serverIds.has(id));
    const rejectedIds = await uploadReviews(missingReviews);

    const log = await fullDownload.downloadRemainingPages();
    // After another restore during this sync, the cache may hold a review's only copy.
    const settledIds = new Set([
      ...getReviewIds(log.reviews.slice(serverIds.size)),
      ...rejectedIds,
    ]);
    if (missingReviews.some(({ id }) => !settledIds.has(id))) {
      throw new Error("An uploaded review is missing from the server's log after a full sync");
    }
    await history.replaceLog(log);
    fullDownload.discardPages();
  }

  async function syncReviews() {
    needsFullSync ||= !(await history.replayIfNeeded()) || !(await syncIncrementally());
    if (needsFullSync || history.getCheckpoint().mayLackFields) await syncFully();
    needsFullSync = false;
  }

  return { syncReviews, downloadStore };
}
