import { useCallback, useMemo, useSyncExternalStore } from "react";
import type { z } from "zod";

import { useUserServices } from "@/hooks/useUserServices";
import { parseJson } from "@/services/parse-json";

/** Binds one key of the user's storage. The value is undefined when it is missing or corrupt. */
export function useStoredValue<Value>(key: string, schema: z.ZodType<Value>) {
  const { storage } = useUserServices();
  const text = useSyncExternalStore(storage.subscribe, () => storage.readText(key));
  const value = useMemo(() => parseJson(text, schema), [text, schema]);
  const setValue = useCallback((nextValue: Value) => storage.write(key, nextValue), [storage, key]);
  return [value, setValue] as const;
}
