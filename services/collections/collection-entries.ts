import { COLLECTIONS, type CollectionEdit, type CollectionName } from "@sumizora/core";
import { z } from "zod";

import type { UserStorage } from "@/services/storage/device-storage";

const storedEntrySchema = z.object({
  edit: z.object({ value: z.unknown(), editedAt: z.int() }),
  isSynced: z.boolean(),
});

interface Entry {
  edit: CollectionEdit;
  /** The server has acknowledged or delivered this edit. */
  isSynced: boolean;
  /** Undefined for a deletion, and for a later release's value that this one cannot read. */
  value: unknown;
}

export type CollectionEntries = ReturnType<typeof openCollectionEntries>;

/** Holds the current edit of each key, in memory and under its own storage key. */
export function openCollectionEntries(userStorage: UserStorage, name: CollectionName) {
  const storage = userStorage.openCollection(name);
  const { valueSchema } = COLLECTIONS[name];
  const entriesByKey = new Map<string, Entry>();

  function trackEdit(edit: CollectionEdit, isSynced: boolean) {
    entriesByKey.set(edit.key, { edit, isSynced, value: valueSchema.safeParse(edit.value).data });
  }

  /** Returns false when the device is full. */
  function saveEdit(edit: CollectionEdit, { isSynced }: { isSynced: boolean }): boolean {
    const { key, ...storedEdit } = edit;
    // MMKV's web keys cannot contain a backslash.
    const isSaved = storage.write(encodeURIComponent(key), { edit: storedEdit, isSynced });
    if (isSaved) trackEdit(edit, isSynced);
    return isSaved;
  }

  for (const storageKey of storage.listKeys()) {
    const entry = storage.read(storageKey, storedEntrySchema);
    if (entry) trackEdit({ key: decodeURIComponent(storageKey), ...entry.edit }, entry.isSynced);
  }

  const listEntries = () => [...entriesByKey.values()];
  return {
    saveEdit,
    getEdit: (key: string) => entriesByKey.get(key)?.edit,
    listEntries,
    listLiveEdits: () => listEntries().flatMap(({ edit }) => (edit.value === null ? [] : edit)),
  };
}
