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

export const FULL_RANGE: SequenceRange = {
  after: 0,
  through: Number.MAX_SAFE_INTEGER,
  limit: Number.MAX_SAFE_INTEGER,
};

/** Holds rows whose sequence numbers increase in commit order within each `Scope`. */
export abstract class SyncStore<Row, Scope> {
  abstract getHead(scope: Scope): Promise<SyncHead>;

  /** Returns rows in ascending sequence order. */
  abstract listRows(scope: Scope, range: SequenceRange): Promise<Sequenced<Row>[]>;
}

export async function readPage<Row, Scope>(
  store: SyncStore<Row, Scope>,
  scope: Scope,
  { after, limit }: Omit<SequenceRange, "through">,
): Promise<DownloadPage & { rows: Row[] }> {
  // Bounding the range by the head keeps the rows consistent with its digest during uploads.
  const { cursor: through, count, checksum } = await store.getHead(scope);
  const entries = after < through ? await store.listRows(scope, { after, through, limit }) : [];
  const cursor = entries[limit - 1]?.sequence ?? through;
  return {
    rows: entries.map((entry) => entry.row),
    cursor,
    hasMore: cursor < through,
    digest: { count, checksum },
  };
}
