import { getMissingParts, isLearned, type KanjiSummary } from "@sumizora/core";

import { useStudyScope } from "@/hooks/useStudyScope";
import { useStudyService, useStudyState } from "@/hooks/useStudyService";

/** "Learn this next": puts the missing parts of `item`, then `item`, ahead of the path. */
export function useLearnNext(item: KanjiSummary) {
  const scope = useStudyScope();
  const { togglePriority } = useStudyService();
  return {
    canLearn: !scope.isLocked(item) && !isLearned(scope.itemStates.get(item.id)),
    isNext: useStudyState(({ priorityIds }) => priorityIds.includes(item.id)),
    missingParts: getMissingParts(item, scope),
    toggleLearnNext: () => togglePriority(item.id),
  };
}
