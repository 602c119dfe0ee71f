import { useEffect, useState } from "react";
import type { z } from "zod";

import { useUserServices } from "./useUserServices";

/** Longer text was pasted and exists elsewhere. Storing it could evict cached reviews. */
const MAX_DRAFT_LENGTH = 50_000;

/**
 * Holds a form's value, and stores it until the caller unmounts. It is therefore restored only after
 * an interruption: the app was killed, or another browser tab took over. Until it is edited, it
 * follows `savedValue`, which a sync can change.
 */
export function useDraft<Value>(name: string, schema: z.ZodType<Value>, savedValue: Value) {
  const { storage } = useUserServices();
  const key = `draft/${name}`;
  const [draft, setDraft] = useState(() => storage.read(key, schema));

  useEffect(() => () => storage.remove(key), [storage, key]);

  function changeDraft(value: Value): void {
    setDraft(value);
    const text = JSON.stringify(value);
    if (text.length <= MAX_DRAFT_LENGTH) storage.writeText(key, text);
    else storage.remove(key);
  }

  return [draft ?? savedValue, changeDraft] as const;
}
