import { type DownloadPage, EMPTY_DIGEST, type SyncDigest } from "@sumizora/core";

/** The highest sequence number of one user's collection, and the digest of its rows. */
export interface SyncHead extends SyncDigest {
  cursor: number;
}

export const EMPTY_HEAD: SyncHead = { cursor: 0, ...EMPTY_DIGEST };

export interface Sequenced<Row> {
  sequence: number;
  row: Row;
}

export interface SequenceRange {
  /** Exclusive. */
  after: number;
  /** Inclusive. */
  through: number;
  limit: number;
}

/** A per-user collection whose sequence numbers increase in commit order. */
export abstract class SyncStore<Row> {
  abstract getHead(userId: string): Promise<SyncHead>;

  /** Returns rows in ascending sequence order. */
  abstract listRows(userId: string, range: SequenceRange): Promise<Sequenced<Row>[]>;
}

export async function readPage<Row>(
  store: SyncStore<Row>,
  userId: string,
  { after, limit }: Omit<SequenceRange, "through">,
): Promise<DownloadPage & { rows: Row[] }> {
  // Bounding the range by the head keeps the rows consistent with its digest during uploads.
  const { cursor: through, count, checksum } = await store.getHead(userId);
  const entries = after < through ? await store.listRows(userId, { after, through, limit }) : [];
  const cursor = entries[limit - 1]?.sequence ?? through;
  return {
    rows: entries.map((entry) => entry.row),
    cursor,
    hasMore: cursor < through,
    digest: { count, checksum },
  };
}
