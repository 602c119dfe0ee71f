import {
  addToDigest,
  CHECKSUM_MODULUS,
  EMPTY_DIGEST,
  isSnapshotCurrent,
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
  /** Part of `progress` was folded by an earlier release, under other rules. */
  needsReplay: z.boolean().default(false),
  /** Part of the log was downloaded by release 1.0, which dropped the fields that it did not know. */
  mayLackFields: z.boolean().default(true),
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
  if (!header || !progress) return undefined;
  const needsReplay = header.needsReplay || !isSnapshotCurrent(progressText);
  return { ...header, needsReplay, progress };
}

export function getReviewDigest(reviews: readonly Review[], base = EMPTY_DIGEST): SyncDigest {
  return addToDigest(base, getReviewIds(reviews));
}

/** Returns the digest of the union of two disjoint sets. */
export function addDigests(first: SyncDigest, second: SyncDigest): SyncDigest {
  const checksum = (first.checksum + second.checksum) % CHECKSUM_MODULUS;
  return { count: first.count + second.count, checksum };
}

export function getReviewIds(reviews: readonly Review[]): string[] {
  return reviews.map(({ id }) => id);
}
