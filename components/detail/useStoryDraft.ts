import { ownStoryTextSchema } from "@sumizora/core";
import { useState } from "react";
import { z } from "zod";

import { useUserServices } from "@/hooks/useUserServices";

import { useOwnStory } from "./useOwnStory";

/** The text of the story editor. Each change is stored, so it survives a reload or a crash. */
export function useStoryDraft(kanjiId: string) {
  const { storage } = useUserServices();
  const { story, saveStory } = useOwnStory(kanjiId);
  const storageKey = `draft.story.v1.${kanjiId}`;
  const [storedDraft] = useState(() => storage.read(storageKey, z.string()));
  // Typing fixes the saved text, so that a story that syncs afterwards is not taken for a change.
  const [edit, setEdit] = useState<{ text: string; savedText: string }>();
  const savedText = edit?.savedText ?? story ?? "";
  const initialText = storedDraft ?? savedText;
  const text = edit?.text ?? initialText;
  const [error, setError] = useState<string>();
  const hasChanges = text.trim() !== savedText;

  function discardDraft(): void {
    storage.remove(storageKey);
  }

  function updateDraft(nextText: string): void {
    // A stored copy of the saved story would hide a later edit from another device.
    if (nextText.trim() === savedText) discardDraft();
    else storage.write(storageKey, nextText);
    setEdit({ text: nextText, savedText });
    setError(undefined);
  }

  function commitStory(value: string | null): boolean {
    const isSaved = saveStory(value);
    if (isSaved) discardDraft();
    return isSaved;
  }

  /** Returns false, and keeps the draft, when the text is invalid or cannot be stored. */
  function saveDraft(): boolean {
    const parsed = ownStoryTextSchema.safeParse(text);
    setError(parsed.error?.issues[0]?.message);
    if (!parsed.success) return false;
    if (hasChanges) return commitStory(parsed.data);
    discardDraft();
    return true;
  }

  return {
    text,
    savedText,
    error,
    savedStory: story,
    isRestored: initialText.trim() !== savedText,
    hasChanges,
    updateDraft,
    saveDraft,
    discardDraft,
    restoreBundledStory: () => commitStory(null),
  };
}
