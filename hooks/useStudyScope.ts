import {
  getCatalogueIndex,
  type PlanOptions,
  type StudyScope,
  type WordScope,
} from "@sumizora/core";
import { useStore } from "zustand";

import { useAccess } from "./useAccess";
import { useNow } from "./useCalendar";
import { useCatalogue } from "./useCatalogue";
import { useProgress } from "./useProgress";
import { useSettings } from "./useSettings";
import { useUserServices } from "./useUserServices";

export function useStudyScope(): StudyScope {
  const { itemStates } = useProgress();
  const { isLocked } = useAccess();
  return { catalogue: getCatalogueIndex(), itemStates, isLocked };
}

/** `words` is empty until the full dataset has loaded. */
export function useWordScope(): WordScope {
  const { wordStates } = useProgress();
  return { ...useStudyScope(), wordStates, words: useCatalogue()?.words ?? [] };
}

/** Returns what determines the next session's lessons. */
export function usePlanOptions(): Required<PlanOptions> {
  const choices = useStore(useUserServices().study.lessonChoices.store);
  const { dailySize } = useSettings().settings;
  return { ...useStudyScope(), ...choices, dailySize, now: useNow() };
}
