import { z } from "zod";

/** The sum of two values below this is still a safe integer. */
export const CHECKSUM_MODULUS = 2 ** 52;

/** Identifies a set of ids, whatever their order. */
export const syncDigestSchema = z.object({ count: z.int().min(0), checksum: z.int().min(0) });

export type SyncDigest = z.infer<typeof syncDigestSchema>;

export const EMPTY_DIGEST: SyncDigest = { count: 0, checksum: 0 };

export const downloadQuerySchema = z.object({
  after: z.coerce.number().int().min(0).default(0),
});

export const downloadPageSchema = z.object({
  /** The `after` value of the next request. */
  cursor: z.int().min(0),
  hasMore: z.boolean(),
  /** On the last page, covers exactly the rows up to `cursor`. */
  digest: syncDigestSchema,
});

export type DownloadQuery = z.infer<typeof downloadQuerySchema>;
export type DownloadPage = z.infer<typeof downloadPageSchema>;

/**
 * Returns a 52-bit hash of `id`. Servers and devices store sums of these values, so a change
 * requires a migration on both.
 */
export function hashId(id: string): number {
  let low = 0x243f6a88;
  let high = 0x13198a2e;
  for (let index = 0; index < id.length; index++) {
    low = Math.imul(low ^ id.charCodeAt(index), 0x85ebca6b);
    low ^= low >>> 15;
    high = Math.imul(high + low, 0xc2b2ae35);
    high ^= high >>> 13;
    low = (low + high) | 0;
  }
  return (high >>> 12) * 2 ** 32 + (low >>> 0);
}

/** Returns `digest` extended by `ids`, which must be distinct and not yet part of it. */
export function addToDigest(digest: SyncDigest, ids: readonly string[]): SyncDigest {
  let { checksum } = digest;
  for (const id of ids) checksum = (checksum + hashId(id)) % CHECKSUM_MODULUS;
  return { count: digest.count + ids.length, checksum };
}

export function areDigestsEqual(first: SyncDigest, second: SyncDigest): boolean {
  return first.count === second.count && first.checksum === second.checksum;
}
