import {
  getKanjiStatus,
  getSetKey,
  listSetItems,
  type SetScope,
  type SetSource,
} from "@sumizora/core";
import { useStore } from "zustand";

import { useStudyScope } from "@/hooks/useStudyScope";
import { useUserServices } from "@/hooks/useUserServices";

export function useSetScope(): SetScope {
  const lists = useStore(useUserServices().collections.lists.store, ({ values }) => values);
  return { ...useStudyScope(), lists };
}

/** Returns the sets chosen with "Learn next" that still have a lesson, in teaching order. */
export function useQueuedSets(): SetSource[] {
  const scope = useSetScope();
  const choices = useStore(useUserServices().collections.queuedSets.store, ({ values }) => values);
  const hasLesson = (source: SetSource) =>
    listSetItems(source, scope).some((item) => getKanjiStatus(item, scope) === "unseen");
  return [...choices.values()]
    .sort((a, b) => b.order - a.order)
    .map(({ source }) => source)
    .filter(hasLesson);
}

/** `precedingSet` is the one that is taught just before `source`, if that is queued. */
export function useQueuePosition(source: SetSource) {
  const queuedSets = useQueuedSets();
  const index = queuedSets.map(getSetKey).indexOf(getSetKey(source));
  return { isQueued: index >= 0, precedingSet: queuedSets[index - 1] };
}
