import { useEffect, useState } from "react";

import { useUserServices } from "./useUserServices";

/** Longer text was pasted and exists elsewhere. Storing it could evict cached reviews. */
const MAX_DRAFT_LENGTH = 20_000;

/**
 * Holds a field's text, and stores it until the caller unmounts. It is therefore restored only after
 * an interruption: the app was killed, or another browser tab took over.
 */
export function useDraftText(name: string, initialText = "") {
  const { storage } = useUserServices();
  const key = `draft-text/${name}`;
  const [text, setText] = useState(() => storage.readText(key) ?? initialText);

  useEffect(() => () => storage.remove(key), [storage, key]);

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText.length <= MAX_DRAFT_LENGTH) storage.writeText(key, nextText);
    else storage.remove(key);
  }

  return [text, changeText] as const;
}
