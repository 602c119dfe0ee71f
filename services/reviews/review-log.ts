import {
  applyReviews,
  createEmptyProgress,
  createReview,
  type Progress,
  type Review,
  type ReviewInput,
} from "@sumizora/core";
import { createStore } from "zustand/vanilla";

import type { UserContext } from "@/services/account/user-context";
import { createReviewHistory } from "@/services/reviews/review-history";
import { createReviewQueue } from "@/services/reviews/review-queue";
import { createReviewSync } from "@/services/reviews/review-sync";
import { STORAGE_FULL_MESSAGE } from "@/services/storage/device-storage";

/** Publishes the progress of the synced history with the queued reviews applied on top. */
export function createReviewLog(context: UserContext, getTimeZone: () => string) {
  const { ports, api, storage, requestSync } = context;
  const queue = createReviewQueue(ports, storage, () => requestSync("reviews"));
  const history = createReviewHistory(storage, queue);
  const { syncReviews, loadAllReviews } = createReviewSync({ api, queue, history, reload });
  const store = createStore(() => ({
    progress: createEmptyProgress(),
    unsentCount: 0,
    rejectedCount: 0,
  }));

  function publishState() {
    store.setState({
      progress: appendReviews(history.getCheckpoint().progress, queue.listReviews()),
      unsentCount: queue.getSize(),
      rejectedCount: storage.rejected.listKeys().length,
    });
  }

  function reload() {
    const hasQueueChanged = queue.reload();
    const hasHistoryChanged = history.reload();
    if (hasQueueChanged || hasHistoryChanged) publishState();
  }

  /** Saves the answers before it returns. Returns null, and saves none, when the device is full. */
  function recordReviews(inputs: readonly ReviewInput[], { undoable = false } = {}) {
    const { progress } = store.getState();
    const time = { now: ports.clock.now(), timeZone: getTimeZone() };
    const reviews = sequenceReviews(
      progress,
      inputs.map((input) => createReview({ ...input, ...time, id: ports.createId() }, progress)),
    );
    if (!queue.addReviews(reviews, undoable)) {
      ports.showToast({ message: STORAGE_FULL_MESSAGE });
      return null;
    }
    store.setState({ progress: appendReviews(progress, reviews), unsentCount: queue.getSize() });
    return reviews;
  }

  /** Returns false once the review's undo window has ended. */
  function undoReview(id: string): boolean {
    const isUndone = queue.undoReview(id);
    if (isUndone) publishState();
    return isUndone;
  }

  reload();
  return {
    store,
    recordReviews,
    undoReview,
    loadAllReviews,
    reload,
    sync: () => syncReviews().finally(publishState),
  };
}

/**
 * Applies `reviews` after everything in `progress`, which never needs a replay. A queued review
 * that precedes another device's takes its true position once it has been synced.
 */
function appendReviews(progress: Progress, reviews: readonly Review[]): Progress {
  if (reviews.length === 0) return progress;
  const sortedReviews = [...reviews].sort((first, second) => first.order - second.order);
  return applyReviews(progress, sequenceReviews(progress, sortedReviews)) as Progress;
}

/** Raises each `order` where needed, so that it follows the same kanji's earlier reviews. */
function sequenceReviews({ itemStates }: Progress, reviews: readonly Review[]): Review[] {
  const lastOrders = new Map<string, number>();
  return reviews.map((review) => {
    const { kanjiId } = review;
    const lastOrder = lastOrders.get(kanjiId) ?? itemStates.get(kanjiId)?.lastOrder ?? -Infinity;
    const order = Math.max(review.order, lastOrder + 1);
    lastOrders.set(kanjiId, order);
    return { ...review, order };
  });
}
