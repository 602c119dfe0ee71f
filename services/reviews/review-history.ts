import {
  areDigestsEqual,
  createEmptyProgress,
  EMPTY_DIGEST,
  foldReviews,
  getLateKanjiIds,
  type Review,
  type ReviewPage,
} from "@sumizora/core";

import type { Ports } from "@/services/ports";
import {
  decodeCheckpoint,
  encodeCheckpoint,
  getReviewDigest,
  getReviewIds,
  type Checkpoint,
} from "@/services/reviews/checkpoint";
import { foldInSlices } from "@/services/reviews/fold-in-slices";
import type { ServerLog } from "@/services/reviews/log-download";
import { createReviewCache, readCachedReviewsSync } from "@/services/reviews/review-cache";
import type { ReviewQueue } from "@/services/reviews/review-queue";
import type { UserStorage } from "@/services/storage/device-storage";

const CHECKPOINT_KEY = "checkpoint";

export type ReviewHistory = ReturnType<typeof createReviewHistory>;

/** The device's copy of the server's log: a checkpoint for launch, and chunks for replays. */
export function createReviewHistory(
  { yieldToUi }: Ports,
  storage: UserStorage,
  queue: ReviewQueue,
) {
  const cache = createReviewCache(storage.chunks, yieldToUi);
  const storedCheckpoint = decodeCheckpoint(storage.checkpoint.readText(CHECKPOINT_KEY) ?? "");
  let checkpoint: Checkpoint = storedCheckpoint ?? {
    cursor: 0,
    digest: EMPTY_DIGEST,
    dequeuedIds: [],
    needsReplay: false,
    mayLackFields: false,
    progress: createEmptyProgress(),
  };

  /** `addedReviews` are those that the previous checkpoint may lack. */
  function commitCheckpoint(changes: Partial<Checkpoint>, addedReviews: readonly Review[]) {
    const dequeuedIds = getReviewIds(addedReviews).filter(queue.hasReview);
    checkpoint = { ...checkpoint, ...changes, dequeuedIds };
    const text = encodeCheckpoint(checkpoint);
    const isSaved = storage.checkpoint.writeText(CHECKPOINT_KEY, text);
    dequeuedIds.forEach(queue.removeReview);
    // When the queue has filled the device, the checkpoint fits only after the dequeue.
    if (!isSaved) storage.checkpoint.writeText(CHECKPOINT_KEY, text);
  }

  /** The cursor is an estimate, which the next sync's digest comparison verifies. */
  function recoverFromCache() {
    const { reviews, digest } = readCachedReviewsSync(storage.chunks);
    if (reviews.length === 0) return;
    commitCheckpoint({ cursor: reviews.length, digest, progress: foldReviews(reviews) }, reviews);
  }

  /**
   * Adds the page that follows the checkpoint's cursor. Returns false, and changes nothing, when
   * the last page's digest differs or a late review needs earlier ones that are not cached.
   */
  async function addPage(page: ReviewPage): Promise<boolean> {
    const { reviews, cursor } = page;
    const digest = getReviewDigest(reviews, checkpoint.digest);
    if (!page.hasMore && !areDigestsEqual(digest, page.digest)) return false;
    if (reviews.length === 0) return true;

    const lateKanjiIds = [...getLateKanjiIds(checkpoint.progress, reviews)];
    const history =
      lateKanjiIds.length > 0 ? await cache.readKanjiReviews(lateKanjiIds, checkpoint.digest) : [];
    if (!history) return false;
    const progress = await foldInSlices(checkpoint.progress, { reviews, history }, yieldToUi);
    cache.appendReviews(reviews);
    commitCheckpoint({ cursor, digest, progress }, reviews);
    return true;
  }

  async function replaceLog({ reviews, cursor, digest }: ServerLog, mayLackFields = false) {
    const progress = await foldInSlices(createEmptyProgress(), { reviews, history: [] }, yieldToUi);
    await cache.replaceReviews(reviews);
    commitCheckpoint({ cursor, digest, progress, needsReplay: false, mayLackFields }, reviews);
  }

  /** Replays an earlier release's checkpoint. Returns false when the cache lacks some of its log. */
  async function replayIfNeeded(): Promise<boolean> {
    if (!checkpoint.needsReplay) return true;
    const cachedLog = await cache.readReviews();
    if (!areDigestsEqual(cachedLog.digest, checkpoint.digest)) return false;
    await replaceLog({ ...cachedLog, cursor: checkpoint.cursor }, checkpoint.mayLackFields);
    return true;
  }

  checkpoint.dequeuedIds.filter(queue.hasReview).forEach(queue.removeReview);
  if (!storedCheckpoint) recoverFromCache();
  return {
    addPage,
    replaceLog,
    replayIfNeeded,
    getCheckpoint: () => checkpoint,
    readCachedReviews: cache.readReviews,
  };
}
