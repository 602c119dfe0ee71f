import { useEffect, useState } from "react";

import { useUserServices } from "./useUserServices";

/** Longer text was pasted and exists elsewhere. Storing it could evict cached reviews. */
const MAX_DRAFT_LENGTH = 20_000;

/**
 * Holds a field's text, and stores it until the caller unmounts. It is therefore restored only after
 * an interruption: the app was killed, or another browser tab took over. Until it is edited, it
 * follows `savedText`, which a sync can change.
 */
export function useDraftText(name: string, savedText = "") {
  const { storage } = useUserServices();
  const key = `draft-text/${name}`;
  const [draft, setDraft] = useState(() => storage.readText(key));

  useEffect(() => () => storage.remove(key), [storage, key]);

  function changeText(nextText: string): void {
    setDraft(nextText);
    if (nextText.length <= MAX_DRAFT_LENGTH) storage.writeText(key, nextText);
    else storage.remove(key);
  }

  return [draft ?? savedText, changeText] as const;
}
