import { useSyncExternalStore } from "react";
import type { z } from "zod";

import { useUserServices } from "@/hooks/useUserServices";
import { parseJson } from "@/services/parse-json";

/** Binds one key of the user's storage. The value is undefined when it is missing or corrupt. */
export function useStoredValue<Value>(key: string, schema: z.ZodType<Value>) {
  const { storage } = useUserServices();
  const text = useSyncExternalStore(storage.subscribe, () => storage.readText(key));
  const setValue = (value: Value) => storage.write(key, value);
  return [parseJson(text, schema), setValue] as const;
}
