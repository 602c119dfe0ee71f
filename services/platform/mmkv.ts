import { createMMKV } from "react-native-mmkv";

import type { EnumerableStore } from "@/services/ports";

export function openMmkvStore(id: string): EnumerableStore {
  // By default, MMKV discards the whole store after an interrupted write.
  return createMMKV({ id, recoveryStrategy: "recover-on-error" });
}
