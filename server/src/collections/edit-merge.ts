import {
  CHECKSUM_MODULUS,
  type CollectionEdit,
  getCollectionDigest,
  isLaterEdit,
  MAX_COLLECTION_KEY_COUNT,
} from "@sumizora/core";

import type { Sequenced, SyncHead } from "../sync/sync-store.ts";

interface EditMerge {
  head: SyncHead;
  /** The rows to insert or replace, at most one per key. */
  changes: Sequenced<CollectionEdit>[];
  rejectedKeys: string[];
}

/** `stored` must include the current edit of every key in `incoming` that has one. */
export function planEditMerge(
  head: SyncHead,
  stored: CollectionEdit[],
  incoming: CollectionEdit[],
): EditMerge {
  const storedByKey = new Map(stored.map((edit) => [edit.key, edit]));
  const changes = new Map<string, Sequenced<CollectionEdit>>();
  const rejectedKeys: string[] = [];

  for (const edit of incoming) {
    const current = changes.get(edit.key)?.row ?? storedByKey.get(edit.key);
    if (!current && head.count >= MAX_COLLECTION_KEY_COUNT) {
      rejectedKeys.push(edit.key);
    } else if (isLaterEdit(edit, current)) {
      head = advanceHead(head, edit, current);
      changes.set(edit.key, { sequence: head.cursor, row: edit });
    }
  }
  return { head, changes: [...changes.values()], rejectedKeys };
}

function advanceHead(head: SyncHead, edit: CollectionEdit, replaced?: CollectionEdit): SyncHead {
  const added = getCollectionDigest([edit]);
  const removed = getCollectionDigest(replaced ? [replaced] : []);
  const remainder = (head.checksum - removed.checksum + CHECKSUM_MODULUS) % CHECKSUM_MODULUS;
  return {
    cursor: head.cursor + 1,
    count: head.count - removed.count + added.count,
    checksum: (remainder + added.checksum) % CHECKSUM_MODULUS,
  };
}
