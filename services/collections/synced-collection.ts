import {
  COLLECTION_NAMES,
  COLLECTIONS,
  createEdit,
  MAX_COLLECTION_KEY_COUNT,
  type CollectionDefinition,
  type CollectionEdit,
  type CollectionName,
  type CollectionValue,
} from "@sumizora/core";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { UserContext } from "@/services/account/user-context";
import { openCollectionEntries } from "@/services/collections/collection-entries";
import { createCollectionSync } from "@/services/collections/collection-sync";
import { STORAGE_FULL_MESSAGE } from "@/services/storage/device-storage";

/** The device's copy of one of the contract's COLLECTIONS. It works offline. */
export interface SyncedCollection<Value> {
  /** The order of `values` differs between devices. A value that has a position must store it. */
  store: StoreApi<{ values: ReadonlyMap<string, Value> }>;
  /**
   * Saves before it returns. Null deletes, and an unchanged value is ignored. Returns false, with a
   * toast, when the collection or the device is full. Throws for input outside the schemas.
   */
  setValue(key: string, value: Value | null): boolean;
  /** Like `setValue`. Over the count limit it saves none, and on a full device those that fit. */
  setValues(changes: Iterable<readonly [key: string, value: Value | null]>): boolean;
  /** Lists every edit but deletions, including values that this release cannot read. */
  listLiveEdits(): CollectionEdit[];
  sync(): Promise<void>;
}

type SyncedCollections = { [Name in CollectionName]: SyncedCollection<CollectionValue<Name>> };

export function createSyncedCollections(context: UserContext): SyncedCollections {
  return mapCollectionNames((name) => createSyncedCollection(context, name)) as SyncedCollections;
}

export function mapCollectionNames<Result>(getResult: (name: CollectionName) => Result) {
  const entries = COLLECTION_NAMES.map((name) => [name, getResult(name)]);
  return Object.fromEntries(entries) as Record<CollectionName, Result>;
}

function createSyncedCollection(
  context: UserContext,
  name: CollectionName,
): SyncedCollection<unknown> {
  const { ports, storage, requestSync } = context;
  const { keySchema, valueSchema, maxCount, limitMessage }: CollectionDefinition =
    COLLECTIONS[name];
  const entries = openCollectionEntries(storage, name);
  const syncEntries = createCollectionSync(context, name, entries);
  const store = createStore(() => ({ values: readValues() }));

  function readValues(): ReadonlyMap<string, unknown> {
    const liveEntries = entries.listEntries().filter(({ value }) => value !== undefined);
    return new Map(liveEntries.map(({ edit, value }) => [edit.key, value]));
  }

  function publishValues() {
    const values = readValues();
    if (!shallow(values, store.getState().values)) store.setState({ values });
  }

  function parseEdit(inputKey: string, inputValue: unknown): CollectionEdit {
    const key = keySchema.parse(inputKey);
    const value = inputValue === null ? null : valueSchema.parse(inputValue);
    return { key, ...createEdit(value, ports.clock.now(), entries.getEdit(key)) };
  }

  /** An edit that changes nothing would still supersede a newer one from another device. */
  function isChange({ key, value }: CollectionEdit): boolean {
    return JSON.stringify(value) !== JSON.stringify(store.getState().values.get(key) ?? null);
  }

  /** Two devices can exceed the limit together, so only edits that add to the count are refused. */
  function exceedsLimit(edits: readonly CollectionEdit[]): boolean {
    const { values } = store.getState();
    const addedCount = edits.filter(({ key }) => !values.has(key)).length;
    const deletedCount = edits.filter(({ value }) => value === null).length;
    const newKeyCount = edits.filter(({ key }) => !entries.getEdit(key)).length;
    return (
      values.size + addedCount - deletedCount > Math.max(maxCount, values.size) ||
      (newKeyCount > 0 && entries.listEntries().length + newKeyCount > MAX_COLLECTION_KEY_COUNT)
    );
  }

  function setValues(changes: Iterable<readonly [string, unknown]>): boolean {
    const edits = [...new Map(changes)]
      .map(([key, value]) => parseEdit(key, value))
      .filter(isChange);
    if (edits.length === 0) return true;
    if (exceedsLimit(edits)) {
      ports.showToast({ message: limitMessage });
      return false;
    }
    const isSaved = edits.every((edit) => entries.saveEdit(edit, { isSynced: false }));
    if (!isSaved) ports.showToast({ message: STORAGE_FULL_MESSAGE });
    publishValues();
    requestSync(name);
    return isSaved;
  }

  return {
    store,
    setValue: (key, value) => setValues([[key, value]]),
    setValues,
    listLiveEdits: entries.listLiveEdits,
    sync: () => syncEntries().finally(publishValues),
  };
}
