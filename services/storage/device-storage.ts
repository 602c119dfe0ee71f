import { signInResponseSchema, type CollectionName, type SignInResponse } from "@sumizora/core";

import { parseJson } from "@/services/parse-json";
import type { EnumerableStore, KeyValueStore, Ports } from "@/services/ports";
import { createJsonStorage } from "@/services/storage/json-storage";

/**
 * The format version is part of every store id, so a release never misreads a later format.
 * A release that raises it must import the stores of the earlier versions.
 */
const STORE_PREFIX = "sumizora.v1";
const CREDENTIALS_KEY = "credentials.v1";

export const EXPORT_FILE_NAME = "sumizora-export.json";

export const STORAGE_FULL_MESSAGE =
  "This device is out of space, so that wasn’t saved. Free some space and try again.";
const STORAGE_BLOCKED_MESSAGE =
  "Your browser blocks this site’s data, so your progress can’t be saved. Allow it and try again.";

/** Its message is for the learner. */
export class StorageError extends Error {}

/** Collections share the user store with these namespaces, so none may have one of their names. */
type ReservedNamespace = "queue" | "rejected" | "account" | "screens";

export type Credentials = SignInResponse;
export type DeviceStorage = ReturnType<typeof createDeviceStorage>;
export type UserStorage = ReturnType<DeviceStorage["openUserStorage"]>;

export function createDeviceStorage(ports: Ports) {
  const { openStore, secureStore, crashReporter } = ports;
  // A kill during a large write can corrupt a whole MMKV file. Large values can be downloaded
  // again, so they share no file with unsent answers.
  const checkpointStore = openStore(`${STORE_PREFIX}.checkpoints`);
  const chunkStore = openStore(`${STORE_PREFIX}.chunks`);

  /** Evicts cached chunks, oldest first, until `text` fits. Pinned storages keep theirs. */
  function setWithEviction(
    store: KeyValueStore,
    key: string,
    text: string,
    listPinnedIds: () => string[],
  ): boolean {
    if (trySet(store, key, text)) return true;
    const pinnedIds = listPinnedIds();
    const chunkKeys = chunkStore
      .getAllKeys()
      .filter((chunkKey) => !belongsToAny(chunkKey, pinnedIds));
    for (const chunkKey of chunkKeys.sort()) {
      chunkStore.remove(chunkKey);
      if (trySet(store, key, text)) return true;
    }
    return false;
  }

  function removeCacheKeys(shouldRemove: (key: string) => boolean) {
    for (const store of [checkpointStore, chunkStore]) {
      const keys = store.getAllKeys().filter(shouldRemove);
      keys.forEach((key) => store.remove(key));
      // MMKV appends removals to its file. Only this overwrites the old values.
      if (keys.length > 0 && store.getAllKeys().length === 0) store.clearAll();
    }
  }

  function evictCachesExcept(storageIds: string[]) {
    removeCacheKeys((key) => !belongsToAny(key, storageIds));
  }

  function openUserStorage(storageId: string, listPinnedIds: () => string[]) {
    const userStore = openStore(`${STORE_PREFIX}.user.${storageId}`);
    let isOpen = true;

    function openNamespace(store: EnumerableStore, namespace: string) {
      const setText = (key: string, text: string) =>
        setWithEviction(store, key, text, listPinnedIds);
      return createJsonStorage(store, namespace, setText, () => isOpen);
    }

    const openReservedNamespace = (name: ReservedNamespace) => openNamespace(userStore, name);
    return {
      queue: openReservedNamespace("queue"),
      rejected: openReservedNamespace("rejected"),
      account: openReservedNamespace("account"),
      screens: openReservedNamespace("screens"),
      checkpoint: openNamespace(checkpointStore, storageId),
      chunks: openNamespace(chunkStore, storageId),
      openCollection: (name: Exclude<CollectionName, ReservedNamespace>) =>
        openNamespace(userStore, name),
      erase() {
        userStore.clearAll();
        removeCacheKeys((key) => key.startsWith(storageId));
        ports.deleteSharedFile(EXPORT_FILE_NAME);
      },
      isOpen: () => isOpen,
      /** Refuses later changes, from a screen that saves on unmount or a sync in progress. */
      close() {
        isOpen = false;
      },
    };
  }

  function readCredentials(): Credentials | undefined {
    try {
      return parseJson(secureStore.getString(CREDENTIALS_KEY), signInResponseSchema);
    } catch (error) {
      // Android's keystore throws once its key has been invalidated. Signing in replaces the key.
      crashReporter.reportError(error);
      return undefined;
    }
  }

  function assertAllowed(): void {
    if (!ports.isStorageAllowed()) throw new StorageError(STORAGE_BLOCKED_MESSAGE);
  }

  function writeCredentials(credentials: Credentials): void {
    // Only a sync removes a pin, so a pin must not prevent the sign-in.
    const isSaved = setWithEviction(
      secureStore,
      CREDENTIALS_KEY,
      JSON.stringify(credentials),
      () => [],
    );
    if (!isSaved) throw new StorageError(STORAGE_FULL_MESSAGE);
  }

  const guestStore = openStore(`${STORE_PREFIX}.guest`);
  const setGuestText = (key: string, text: string) => trySet(guestStore, key, text);
  return {
    /** Holds what must outlast a relaunch before anyone has signed in. */
    guest: createJsonStorage(guestStore, "auth", setGuestText),
    /** Says whose data each user storage holds. */
    copies: createJsonStorage(guestStore, "copies", setGuestText),
    assertAllowed,
    evictCachesExcept,
    openUserStorage,
    readCredentials,
    writeCredentials,
    removeCredentials: () => secureStore.remove(CREDENTIALS_KEY),
  };
}

function belongsToAny(cacheKey: string, storageIds: readonly string[]): boolean {
  return storageIds.some((storageId) => cacheKey.startsWith(storageId));
}

function trySet(store: KeyValueStore, key: string, text: string): boolean {
  try {
    store.set(key, text);
    return true;
  } catch {
    return false;
  }
}
