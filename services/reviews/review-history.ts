import {
  applyReviews,
  areDigestsEqual,
  createEmptyProgress,
  EMPTY_DIGEST,
  foldReviews,
  type Progress,
  type Review,
} from "@sumizora/core";

import {
  decodeCheckpoint,
  encodeCheckpoint,
  getReviewDigest,
  getReviewIds,
  type Checkpoint,
} from "@/services/reviews/checkpoint";
import { createReviewCache } from "@/services/reviews/review-cache";
import type { ReviewQueue } from "@/services/reviews/review-queue";
import type { UserStorage } from "@/services/storage/device-storage";
import type { Download } from "@/services/sync/download-pages";

const CHECKPOINT_KEY = "checkpoint";

/** The device's copy of the server's log: a checkpoint for launch, and chunks for replays. */
export function createReviewHistory(storage: UserStorage, queue: ReviewQueue) {
  const cache = createReviewCache(storage.chunks);
  let storedText: string | null = null;
  let checkpoint: Checkpoint = {
    cursor: 0,
    digest: EMPTY_DIGEST,
    dequeuedIds: [],
    progress: createEmptyProgress(),
  };

  function writeCheckpoint(): boolean {
    const text = encodeCheckpoint(checkpoint);
    const isSaved = storage.checkpoint.writeText(CHECKPOINT_KEY, text);
    if (isSaved) storedText = text;
    return isSaved;
  }

  function commitCheckpoint({ rows, cursor, digest }: Download<Review>, progress: Progress) {
    const dequeuedIds = getReviewIds(rows).filter(queue.hasReview);
    checkpoint = { cursor, digest, dequeuedIds, progress };
    const isSaved = writeCheckpoint();
    dequeuedIds.forEach(queue.removeReview);
    // When the queue has filled the device, the checkpoint fits only after the dequeue.
    if (!isSaved) writeCheckpoint();
  }

  /** The cursor is an estimate, which the next sync's digest comparison verifies. */
  function recoverFromCache() {
    const rows = cache.readReviews();
    if (rows.length === 0) return;
    const download = { rows, cursor: rows.length, digest: getReviewDigest(rows) };
    commitCheckpoint(download, foldReviews(rows));
  }

  function replayCacheWith(reviews: readonly Review[]): Progress | undefined {
    const cachedReviews = cache.readReviews();
    const isComplete = areDigestsEqual(getReviewDigest(cachedReviews), checkpoint.digest);
    return isComplete ? foldReviews([...cachedReviews, ...reviews]) : undefined;
  }

  /** Reads the stored checkpoint, which another tab may have changed. Returns whether it did. */
  function reload(): boolean {
    const text = storage.checkpoint.readText(CHECKPOINT_KEY) ?? "";
    if (text === storedText) return false;
    storedText = text;

    const storedCheckpoint = decodeCheckpoint(text);
    if (storedCheckpoint) {
      checkpoint = storedCheckpoint;
      checkpoint.dequeuedIds.filter(queue.hasReview).forEach(queue.removeReview);
    } else {
      recoverFromCache();
    }
    return true;
  }

  /**
   * Adds the reviews that follow the checkpoint's cursor. Returns false, and changes nothing, when
   * the digests differ or a replay needs reviews that are not cached.
   */
  function extend(download: Download<Review>): boolean {
    const { rows, digest } = download;
    if (!areDigestsEqual(getReviewDigest(rows, checkpoint.digest), digest)) return false;
    if (rows.length === 0) return true;

    const progress = applyReviews(checkpoint.progress, rows) ?? replayCacheWith(rows);
    if (!progress) return false;
    cache.appendReviews(rows);
    commitCheckpoint(download, progress);
    return true;
  }

  function replace(fullDownload: Download<Review>) {
    cache.replaceReviews(fullDownload.rows);
    commitCheckpoint(fullDownload, foldReviews(fullDownload.rows));
  }

  return {
    reload,
    extend,
    replace,
    getCheckpoint: () => checkpoint,
    readCachedReviews: cache.readReviews,
  };
}

export type ReviewHistory = ReturnType<typeof createReviewHistory>;
