import { getSetKey, type SetScope, type SetSource } from "@sumizora/core";
import { useStore } from "zustand";

import { useStudyScope } from "@/hooks/useStudyScope";
import { useUserServices } from "@/hooks/useUserServices";

export function useSetScope(): SetScope {
  const lists = useStore(useUserServices().collections.lists.store, ({ values }) => values);
  return { ...useStudyScope(), lists };
}

/** Tells whether the learner has chosen "Learn next" for the set. */
export function useIsQueued(source: SetSource): boolean {
  const { store } = useUserServices().collections.queuedSets;
  return useStore(store, ({ values }) => values.has(getSetKey(source)));
}
