import { reviewSchema, type Review } from "@sumizora/core";
import { z } from "zod";

import type { Dispose, Ports } from "@/services/ports";
import type { UserStorage } from "@/services/storage/device-storage";

export const UNDO_WINDOW_MS = 5_000;

const REJECTED_MESSAGE = "An answer couldn’t be synced, so it was set aside. The others are safe.";

const entrySchema = z.object({ review: reviewSchema, undoableUntil: z.number().optional() });

type Entry = z.infer<typeof entrySchema>;

interface Rejection {
  id: string;
  reason: string;
}

export type ReviewQueue = ReturnType<typeof createReviewQueue>;

/**
 * Holds each review under its own key until a checkpoint includes it. `onUploadable` is called
 * when there is something to upload and nothing left to undo.
 */
export function createReviewQueue(
  { clock, showToast, crashReporter }: Ports,
  storage: UserStorage,
  onUploadable: () => void,
) {
  const reviewsById = new Map<string, Review>();
  const undoTimersById = new Map<string, Dispose>();

  function notifyIfUploadable() {
    if (reviewsById.size > 0 && undoTimersById.size === 0) onUploadable();
  }

  function trackEntry({ review, undoableUntil = -Infinity }: Entry) {
    reviewsById.set(review.id, review);
    // The upper bound matters when the clock has been set back since the entry was written.
    const remainingMs = Math.min(undoableUntil - clock.now(), UNDO_WINDOW_MS);
    if (remainingMs <= 0) return;
    const cancelTimer = clock.startTimer(() => {
      undoTimersById.delete(review.id);
      notifyIfUploadable();
    }, remainingMs);
    undoTimersById.set(review.id, cancelTimer);
  }

  function untrackEntry(id: string) {
    reviewsById.delete(id);
    undoTimersById.get(id)?.();
    undoTimersById.delete(id);
  }

  function removeReview(id: string) {
    storage.queue.remove(id);
    untrackEntry(id);
  }

  /** Moves entries out of the queue with their stored text intact, and tells the learner. */
  function rejectReviews(rejections: readonly Rejection[]) {
    for (const { id, reason } of rejections) {
      const isCopied = storage.rejected.write(id, { reason, text: storage.queue.readText(id) });
      if (isCopied) storage.queue.remove(id);
      untrackEntry(id);
      crashReporter.reportError(new Error(`Review rejected: ${reason}`));
    }
    if (rejections.length > 0) showToast({ message: REJECTED_MESSAGE });
  }

  function loadEntries() {
    const rejections: Rejection[] = [];
    for (const id of storage.queue.listKeys()) {
      const entry = storage.queue.read(id, entrySchema);
      if (entry?.review.id === id) trackEntry(entry);
      else rejections.push({ id, reason: "corrupt queue entry" });
    }
    rejectReviews(rejections);
  }

  /** Saves all of `reviews` or, when the device is full, none. */
  function addReviews(reviews: readonly Review[], isUndoable: boolean): boolean {
    const undoableUntil = isUndoable ? clock.now() + UNDO_WINDOW_MS : undefined;
    const entries = reviews.map((review): Entry => ({ review, undoableUntil }));
    if (!entries.every((entry) => storage.queue.write(entry.review.id, entry))) {
      reviews.forEach(({ id }) => storage.queue.remove(id));
      return false;
    }
    entries.forEach(trackEntry);
    notifyIfUploadable();
    return true;
  }

  function undoReview(id: string): boolean {
    if (!undoTimersById.has(id)) return false;
    removeReview(id);
    notifyIfUploadable();
    return true;
  }

  /** Sorted by `order`, so that no batch is late for the devices that have the one before it. */
  function listUploadable(): Review[] {
    const reviews = [...reviewsById.values()].filter(({ id }) => !undoTimersById.has(id));
    return reviews.sort((first, second) => first.order - second.order);
  }

  loadEntries();
  return {
    addReviews,
    undoReview,
    removeReview,
    rejectReviews,
    hasReview: (id: string) => reviewsById.has(id),
    getSize: () => reviewsById.size,
    listReviews: () => [...reviewsById.values()],
    listUploadable,
  };
}
