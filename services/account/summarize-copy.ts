import { reviewSchema } from "@sumizora/core";
import { z } from "zod";

import { createReviewCache } from "@/services/reviews/review-cache";
import type { UserStorage } from "@/services/storage/device-storage";

const queueEntrySchema = z.object({ review: reviewSchema });

export interface CopySummary {
  reviewCount: number;
  storyCount: number;
  /** The local date of the latest review. */
  lastStudyDate: string | undefined;
}

/** Counts what `storage` could upload. Returns null when it holds nothing. */
export function summarizeCopy(storage: UserStorage): CopySummary | null {
  const cachedReviews = createReviewCache(storage.chunks).readReviews();
  const queuedReviews = storage.queue
    .listKeys()
    .flatMap((id) => storage.queue.read(id, queueEntrySchema)?.review ?? []);
  const daysById = new Map([...cachedReviews, ...queuedReviews].map(({ id, day }) => [id, day]));
  const storyCount = storage.stories.listKeys().length;
  if (daysById.size + storyCount === 0) return null;

  const lastStudyDate = [...new Set(daysById.values())].sort().at(-1);
  return { reviewCount: daysById.size, storyCount, lastStudyDate };
}
