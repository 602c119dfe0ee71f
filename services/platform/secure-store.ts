import * as SecureStore from "expo-secure-store";

import { openMmkvStore } from "@/services/platform/mmkv";
import type { KeyValueStore } from "@/services/ports";

// A token must not move to another phone in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain survives an uninstall, and SecureStore deletes only asynchronously. This index
// does neither, so it decides which keys exist.
const keyIndex = openMmkvStore("sumizora.secure-keys");

export const secureStore: KeyValueStore = {
  getString(key) {
    if (keyIndex.getString(key) === undefined) return undefined;
    return SecureStore.getItem(key, OPTIONS) ?? undefined;
  },
  set(key, value) {
    SecureStore.setItem(key, value, OPTIONS);
    keyIndex.set(key, "stored");
  },
  remove(key) {
    keyIndex.remove(key);
    void SecureStore.deleteItemAsync(key, OPTIONS);
  },
};
