import { getCatalogueIndex, type StudyScope } from "@sumizora/core";
import { useMemo } from "react";

import { useAccess } from "./useAccess";
import { useProgress } from "./useProgress";

export function useStudyScope(): StudyScope {
  const { itemStates } = useProgress();
  const { isLocked } = useAccess();
  return useMemo(
    () => ({ catalogue: getCatalogueIndex(), itemStates, isLocked }),
    [itemStates, isLocked],
  );
}
