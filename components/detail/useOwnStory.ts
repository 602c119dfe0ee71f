import { useStore } from "zustand";

import { useUserServices } from "@/hooks/useUserServices";

/** `story` is null while the learner uses the bundled story. */
export function useOwnStory(kanjiId: string) {
  const { stories } = useUserServices().collections;
  const story = useStore(stories.store, ({ values }) => values.get(kanjiId) ?? null);
  return { story, saveStory: (text: string | null) => stories.setValue(kanjiId, text) };
}
