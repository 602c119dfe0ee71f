import type { StudyService } from "@/services/study/study-service";
import type { StudyState } from "@/services/study/study-store";

import { useFocusedStore } from "./useFocusedStore";
import { useUserServices } from "./useUserServices";

export function useStudyService(): StudyService {
  return useUserServices().study;
}

export function useStudyState<Value>(selectValue: (state: StudyState) => Value): Value {
  return useFocusedStore(useStudyService().store, selectValue);
}
