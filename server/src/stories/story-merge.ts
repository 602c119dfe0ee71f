import {
  CHECKSUM_MODULUS,
  getStoryDigest,
  isLaterEdit,
  MAX_OWN_STORY_COUNT,
  type StoryEdit,
} from "@sumizora/core";

import type { Sequenced, SyncHead } from "../sync/sync-store.ts";

interface StoryMerge {
  head: SyncHead;
  /** The rows to insert or replace, at most one per kanji. */
  changes: Sequenced<StoryEdit>[];
  rejectedKanjiIds: string[];
}

/** `stored` must include the user's current edit of every kanji in `incoming` that has one. */
export function planStoryMerge(
  head: SyncHead,
  stored: StoryEdit[],
  incoming: StoryEdit[],
): StoryMerge {
  const storedByKanjiId = new Map(stored.map((edit) => [edit.kanjiId, edit]));
  const changes = new Map<string, Sequenced<StoryEdit>>();
  const rejectedKanjiIds: string[] = [];

  for (const edit of incoming) {
    const current = changes.get(edit.kanjiId)?.row ?? storedByKanjiId.get(edit.kanjiId);
    if (!current && head.count >= MAX_OWN_STORY_COUNT) {
      rejectedKanjiIds.push(edit.kanjiId);
    } else if (isLaterEdit(edit, current)) {
      head = advanceHead(head, edit, current);
      changes.set(edit.kanjiId, { sequence: head.cursor, row: edit });
    }
  }
  return { head, changes: [...changes.values()], rejectedKanjiIds };
}

function advanceHead(head: SyncHead, edit: StoryEdit, replaced: StoryEdit | undefined): SyncHead {
  const added = getStoryDigest([edit]);
  const removed = getStoryDigest(replaced ? [replaced] : []);
  const remainder = (head.checksum - removed.checksum + CHECKSUM_MODULUS) % CHECKSUM_MODULUS;
  return {
    cursor: head.cursor + 1,
    count: head.count - removed.count + added.count,
    checksum: (remainder + added.checksum) % CHECKSUM_MODULUS,
  };
}
