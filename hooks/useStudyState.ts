import type { StudyState } from "@/services/study/study-store";

import { useFocusedStore } from "./useFocusedStore";
import { useUserServices } from "./useUserServices";

export function useStudyState<Value>(selectValue: (state: StudyState) => Value): Value {
  return useFocusedStore(useUserServices().study.store, selectValue);
}
