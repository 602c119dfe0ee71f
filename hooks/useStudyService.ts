import type { UserServices } from "@/services/account/user-services";
import { systemClock } from "@/services/platform/clock";
import { createStudyService, type StudyService } from "@/services/study/study-service";
import type { StudyState } from "@/services/study/study-store";

import { useFocusedStore } from "./useFocusedStore";
import { useServices } from "./useServices";
import { useUserServices } from "./useUserServices";

const servicesByUser = new WeakMap<UserServices, StudyService>();

function getStudyService(user: UserServices, createId: () => string): StudyService {
  const service =
    servicesByUser.get(user) ??
    createStudyService(user, { clock: systemClock, createId, random: Math.random });
  servicesByUser.set(user, service);
  return service;
}

/** Returns the signed-in user's study actions. The object is stable until the next sign-in. */
export function useStudyService(): StudyService {
  return getStudyService(useUserServices(), useServices().createId);
}

export function useStudyState<Value>(selectValue: (state: StudyState) => Value): Value {
  return useFocusedStore(useStudyService().store, selectValue);
}
