import type { ImportedStory } from "@sumizora/core";
import { useState } from "react";
import { useStore } from "zustand";

import { useUserServices } from "@/hooks/useUserServices";

export type StoryImport = ReturnType<typeof useStoryImport>;

/** New stories are saved by default, and existing ones are replaced only on request. */
export function useStoryImport(importedStories: readonly ImportedStory[]) {
  const { stories } = useUserServices().collections;
  const savedTexts = useStore(stories.store, ({ values }) => values);
  const [addsNew, setAddsNew] = useState(true);
  const [replacesExisting, setReplacesExisting] = useState(false);

  const newStories = importedStories.filter(({ kanjiId }) => !savedTexts.has(kanjiId));
  const conflictingStories = importedStories.filter(
    ({ kanjiId, text }) => savedTexts.has(kanjiId) && savedTexts.get(kanjiId) !== text,
  );
  const chosenStories = [
    ...(addsNew ? newStories : []),
    ...(replacesExisting ? conflictingStories : []),
  ];

  return {
    newStories,
    conflictingStories,
    chosenCount: chosenStories.length,
    addsNew,
    replacesExisting,
    setAddsNew,
    setReplacesExisting,
    saveStories: () => stories.setValues(chosenStories.map(({ kanjiId, text }) => [kanjiId, text])),
    /** Restores the stories that were saved at the time of this render. */
    restoreStories: () =>
      stories.setValues(
        chosenStories.map(({ kanjiId }) => [kanjiId, savedTexts.get(kanjiId) ?? null]),
      ),
  };
}
