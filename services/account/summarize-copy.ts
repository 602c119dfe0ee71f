import { COLLECTION_NAMES, reviewSchema, type CollectionName } from "@sumizora/core";
import { z } from "zod";

import { openCollectionEntries } from "@/services/collections/collection-entries";
import { readCachedReviewsSync } from "@/services/reviews/review-cache";
import type { UserStorage } from "@/services/storage/device-storage";

const queueEntrySchema = z.object({ review: reviewSchema });

export interface CopySummary {
  reviewCount: number;
  storyCount: number;
  listCount: number;
  /** The local date of the latest review. */
  lastStudyDate: string | undefined;
}

/** Counts what `storage` could upload. Returns null when it holds nothing. */
export function summarizeCopy(storage: UserStorage): CopySummary | null {
  const cachedReviews = readCachedReviewsSync(storage.chunks).reviews;
  const queuedReviews = storage.queue
    .listKeys()
    .flatMap((id) => storage.queue.read(id, queueEntrySchema)?.review ?? []);
  const daysById = new Map([...cachedReviews, ...queuedReviews].map(({ id, day }) => [id, day]));
  const hasValues = COLLECTION_NAMES.some((name) => countValues(storage, name) > 0);
  if (daysById.size === 0 && !hasValues) return null;

  const lastStudyDate = [...new Set(daysById.values())].sort().at(-1);
  return {
    reviewCount: daysById.size,
    storyCount: countValues(storage, "stories"),
    listCount: countValues(storage, "lists"),
    lastStudyDate,
  };
}

function countValues(storage: UserStorage, name: CollectionName): number {
  return openCollectionEntries(storage, name).listLiveEdits().length;
}
