import {
  areDigestsEqual,
  COLLECTIONS,
  getCollectionDigest,
  isLaterEdit,
  type CollectionName,
  type SyncDigest,
} from "@sumizora/core";
import { z } from "zod";

import type { UserContext } from "@/services/account/user-context";
import type { CollectionEntries } from "@/services/collections/collection-entries";
import { splitIntoBatches } from "@/services/split-into-batches";

const cursorSchema = z.int().min(0);

/** Returns the sync task. Each batch and page is stored, so an interrupted sync resumes. */
export function createCollectionSync(
  { api, storage }: UserContext,
  name: CollectionName,
  entries: CollectionEntries,
) {
  const cursorKey = `${name}-cursor`;
  const listEdits = () => entries.listEntries().map(({ edit }) => edit);
  const listUnsentEdits = () =>
    entries.listEntries().flatMap(({ edit, isSynced }) => (isSynced ? [] : edit));

  async function uploadEdits() {
    for (const batch of splitIntoBatches(listUnsentEdits(), COLLECTIONS[name].batchSize)) {
      await api.uploadEdits(name, batch);
      // A key may have been edited again during the request.
      const currentEdits = batch.filter((edit) => entries.getEdit(edit.key) === edit);
      currentEdits.forEach((edit) => entries.saveEdit(edit, { isSynced: true }));
    }
  }

  /** Returns the server's digest. */
  async function downloadEdits(cursor: number): Promise<SyncDigest> {
    const page = await api.fetchEditPage(name, cursor);
    const laterEdits = page.edits.filter((edit) => isLaterEdit(edit, entries.getEdit(edit.key)));
    laterEdits.forEach((edit) => entries.saveEdit(edit, { isSynced: true }));
    storage.account.write(cursorKey, page.cursor);
    return page.hasMore ? downloadEdits(page.cursor) : page.digest;
  }

  /** Returns false when the device and the server are known to differ afterwards. */
  async function exchangeEdits(cursor: number): Promise<boolean> {
    await uploadEdits();
    const digest = await downloadEdits(cursor);
    // An edit that was made meanwhile has requested another sync, which compares the digests.
    if (listUnsentEdits().length > 0) return true;
    return areDigestsEqual(getCollectionDigest(listEdits()), digest);
  }

  return async function syncCollection() {
    if (await exchangeEdits(storage.account.read(cursorKey, cursorSchema) ?? 0)) return;

    // The server was restored from a backup, or a stored entry is corrupt.
    storage.account.remove(cursorKey);
    listEdits().forEach((edit) => entries.saveEdit(edit, { isSynced: false }));
    if (await exchangeEdits(0)) return;
    throw new Error(`Digest mismatch after a full sync of collection ${name}`);
  };
}
