import {
  addToDigest,
  EMPTY_DIGEST,
  parseProgress,
  serializeProgress,
  syncDigestSchema,
  type Progress,
  type Review,
  type SyncDigest,
} from "@sumizora/core";
import { z } from "zod";

import { parseJson } from "@/services/parse-json";

const headerSchema = z.object({
  cursor: z.int().min(0),
  digest: syncDigestSchema,
  /** Queued reviews that `progress` includes. A kill can leave their keys behind. */
  dequeuedIds: z.array(z.string()),
});

/** The fold of the server's log up to `cursor`. It is one value, so it is written atomically. */
export type Checkpoint = z.infer<typeof headerSchema> & { progress: Progress };

export function encodeCheckpoint({ progress, ...header }: Checkpoint): string {
  return `${JSON.stringify(header)}\n${serializeProgress(progress)}`;
}

export function decodeCheckpoint(text: string): Checkpoint | undefined {
  const [headerText, progressText = ""] = text.split("\n");
  const header = parseJson(headerText, headerSchema);
  const progress = parseProgress(progressText);
  return header && progress ? { ...header, progress } : undefined;
}

export function getReviewDigest(reviews: readonly Review[], base = EMPTY_DIGEST): SyncDigest {
  return addToDigest(base, getReviewIds(reviews));
}

export function getReviewIds(reviews: readonly Review[]): string[] {
  return reviews.map(({ id }) => id);
}
