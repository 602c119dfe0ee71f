import { openMmkvStore } from "@/services/platform/mmkv";
import type { KeyValueStore } from "@/services/ports";

/** Browsers have no keychain, so the token stays in the origin's local storage. */
export const secureStore: KeyValueStore = openMmkvStore("sumizora.secure");
