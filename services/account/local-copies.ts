import type { Account } from "@sumizora/core";
import { z } from "zod";

import { summarizeCopy } from "@/services/account/summarize-copy";
import {
  STORAGE_FULL_MESSAGE,
  StorageError,
  type DeviceStorage,
} from "@/services/storage/device-storage";
import { removeLastSyncTime } from "@/services/sync/last-sync-time";

const recordSchema = z.object({
  /** The only account that may read or upload the copy. */
  userId: z.string(),
  /** The id of the account that created the copy. It names the copy's stores. */
  storageId: z.string(),
  /** The server may lack the cached reviews, so they are not evicted until a sync has completed. */
  isPinned: z.boolean(),
});

type CopyRecord = z.infer<typeof recordSchema>;

export type LocalCopies = ReturnType<typeof createLocalCopies>;

/**
 * Tracks the copy of each address's data on this device. An address gets a new account id when it
 * signs up again, for example after the server was restored from a backup that predates it.
 */
export function createLocalCopies(deviceStorage: DeviceStorage) {
  const { copies: records } = deviceStorage;
  const getKey = (account: Account) => encodeURIComponent(account.email);

  function createRecord({ id }: Account): CopyRecord {
    return { userId: id, storageId: id, isPinned: false };
  }

  function readRecord(account: Account): CopyRecord {
    return records.read(getKey(account), recordSchema) ?? createRecord(account);
  }

  function updateRecord(account: Account, changes: Partial<CopyRecord>): boolean {
    return records.write(getKey(account), { ...readRecord(account), ...changes });
  }

  function listPinnedIds(): string[] {
    return records
      .listKeys()
      .flatMap((key) => records.read(key, recordSchema) ?? [])
      .filter(({ isPinned }) => isPinned)
      .map(({ storageId }) => storageId);
  }

  function openStorage(account: Account) {
    return deviceStorage.openUserStorage(readRecord(account).storageId, listPinnedIds);
  }

  function eraseCopy(account: Account) {
    openStorage(account).erase();
    records.remove(getKey(account));
  }

  return {
    eraseCopy,
    pinCopy: (account: Account) => updateRecord(account, { isPinned: true }),
    unpinCopy: (account: Account) => updateRecord(account, { isPinned: false }),

    /** Describes the copy that an earlier account with the same address left, if there is one. */
    findEarlierCopy(account: Account) {
      return readRecord(account).userId === account.id ? null : summarizeCopy(openStorage(account));
    },

    /** One write hands the copy over. The next sync finds that the server lacks it, and uploads it. */
    adoptEarlierCopy(account: Account) {
      const isSaved = updateRecord(account, { userId: account.id, isPinned: true });
      if (!isSaved) throw new StorageError(STORAGE_FULL_MESSAGE);
      removeLastSyncTime(openStorage(account));
    },

    /** Requires that `findEarlierCopy` returns null, so any other account's copy is empty. */
    openCopy(account: Account) {
      if (readRecord(account).userId !== account.id) eraseCopy(account);
      records.write(getKey(account), readRecord(account));
      return openStorage(account);
    },

    /** Frees what other addresses can download again. */
    evictOtherCaches(account: Account) {
      deviceStorage.evictCachesExcept([readRecord(account).storageId, ...listPinnedIds()]);
    },
  };
}
