import { areDigestsEqual, MAX_REVIEW_BATCH_SIZE, type Review } from "@sumizora/core";

import type { UserApi } from "@/services/api/user-api";
import { getReviewDigest, getReviewIds } from "@/services/reviews/checkpoint";
import type { ReviewHistory } from "@/services/reviews/review-history";
import type { ReviewQueue } from "@/services/reviews/review-queue";
import { splitIntoBatches } from "@/services/split-into-batches";
import { downloadPages } from "@/services/sync/download-pages";

interface ReviewSyncOptions {
  api: UserApi;
  queue: ReviewQueue;
  history: ReviewHistory;
  /** Updates `queue` and `history` from storage. */
  reload(): void;
}

export function createReviewSync({ api, queue, history, reload }: ReviewSyncOptions) {
  function downloadReviews(cursor: number) {
    return downloadPages(api.fetchReviewPage, (page) => page.reviews, cursor);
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

  /** Returns false when the history cannot be extended and needs a full sync. */
  async function syncIncrementally(): Promise<boolean> {
    const checkpoint = history.getCheckpoint();
    const download = await downloadReviews(checkpoint.cursor);
    reload();
    const hasOtherTabSynced = history.getCheckpoint() !== checkpoint;
    return hasOtherTabSynced ? syncIncrementally() : history.extend(download);
  }

  /** Downloads the whole log and resends what it lacks, which repairs a restored server. */
  async function syncFully() {
    const serverLog = await downloadReviews(0);
    const serverIds = new Set(getReviewIds(serverLog.rows));
    const localReviews = [...history.readCachedReviews(), ...queue.listUploadable()];
    const rejectedIds = await uploadReviews(localReviews.filter(({ id }) => !serverIds.has(id)));

    const remainder = await downloadReviews(serverLog.cursor);
    const rows = [...serverLog.rows, ...remainder.rows];
    if (!areDigestsEqual(getReviewDigest(rows), remainder.digest)) {
      throw new Error(
        `Digest mismatch after a full sync: ${rows.length} reviews, expected ${remainder.digest.count}`,
      );
    }
    // After another restore during this sync, the cache may hold a review's only copy.
    const settledIds = new Set([...getReviewIds(rows), ...rejectedIds]);
    if (history.readCachedReviews().some(({ id }) => !settledIds.has(id))) {
      throw new Error("A cached review is missing from the server's log after a full sync");
    }
    reload();
    history.replace({ ...remainder, rows });
  }

  async function syncReviews() {
    const uploads = queue.listUploadable();
    await uploadReviews(uploads);
    const isExtended = await syncIncrementally();
    // A review leaves the queue only when it comes back in a download.
    if (!isExtended || getReviewIds(uploads).some(queue.hasReview)) await syncFully();
  }

  /** Returns the whole log, downloading it when chunks have been evicted. */
  async function loadAllReviews(): Promise<Review[]> {
    const cachedReviews = history.readCachedReviews();
    const queuedReviews = queue.listReviews();
    const { digest } = history.getCheckpoint();
    const syncedReviews = areDigestsEqual(getReviewDigest(cachedReviews), digest)
      ? cachedReviews
      : (await downloadReviews(0)).rows;
    const syncedIds = new Set(getReviewIds(syncedReviews));
    return [...syncedReviews, ...queuedReviews.filter(({ id }) => !syncedIds.has(id))];
  }

  return { syncReviews, loadAllReviews };
}
