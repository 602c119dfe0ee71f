import { useSyncExternalStore } from "react";

import { useUserServices } from "@/hooks/useUserServices";

/** `story` is null while the learner uses the bundled story. */
export function useOwnStory(kanjiId: string) {
  const { stories } = useUserServices();
  const story = useSyncExternalStore(stories.subscribe, () => stories.getStory(kanjiId));
  return { story, saveStory: (text: string | null) => stories.saveStory(kanjiId, text) };
}
