import * as SecureStore from "expo-secure-store";

import type { KeyValueStore } from "@/services/ports";

// A token must not move to another phone in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: KeyValueStore = {
  getString: (key) => SecureStore.getItem(key, OPTIONS) || undefined,
  set: (key, value) => SecureStore.setItem(key, value, OPTIONS),
  // SecureStore deletes only asynchronously, and a kill must not undo a sign-out.
  remove: (key) => SecureStore.setItem(key, "", OPTIONS),
};
