import { appendReviews, createReview, sequenceReviews, type ReviewInput } from "@sumizora/core";
import { createStore } from "zustand/vanilla";

import type { UserContext } from "@/services/account/user-context";
import { createReviewExport } from "@/services/reviews/review-export";
import { createReviewHistory } from "@/services/reviews/review-history";
import { createReviewQueue } from "@/services/reviews/review-queue";
import { createReviewSync } from "@/services/reviews/review-sync";
import { STORAGE_FULL_MESSAGE } from "@/services/storage/device-storage";

/** Publishes the progress of the synced history with the queued reviews applied on top. */
export function createReviewLog(context: UserContext, getTimeZone: () => string) {
  const { ports, api, storage, requestSync } = context;
  const queue = createReviewQueue(ports, storage, () => requestSync("reviews"));
  const history = createReviewHistory(ports, storage, queue);
  const { syncReviews, downloadStore } = createReviewSync(api, queue, history);
  const store = createStore(computeState);

  function computeState() {
    return {
      progress: appendReviews(history.getCheckpoint().progress, queue.listReviews()),
      unsentCount: queue.getSize(),
      rejectedCount: storage.rejected.listKeys().length,
    };
  }

  function publishState() {
    store.setState(computeState());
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

  return {
    store,
    downloadStore,
    recordReviews,
    undoReview,
    exportReviews: createReviewExport(api, queue, history),
    sync: () => syncReviews().finally(publishState),
  };
}
