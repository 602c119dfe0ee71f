import {
  getNextLesson,
  getRecommendedMode,
  isDoneForToday,
  isLearned,
  isLongAbsence,
  isSessionInProgress,
  type SessionMode,
} from "@sumizora/core";
import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useStore } from "zustand";

import { useCalendar } from "@/hooks/useCalendar";
import { useHasSynced } from "@/hooks/useHasSynced";
import { usePlanOptions } from "@/hooks/useStudyScope";
import { useStudyState } from "@/hooks/useStudyState";
import { useUserServices } from "@/hooks/useUserServices";

export type StudyHome = ReturnType<typeof useStudyHome>;

export function useStudyHome() {
  const { study, collections } = useUserServices();
  const canResume = useStudyState(({ session }) => isSessionInProgress(session));
  const finishTime = useStore(collections.finishTimes.store, ({ values }) => values.get("session"));
  const hasSynced = useHasSynced();
  const planOptions = usePlanOptions();
  const calendar = useCalendar();

  const { today, streak, activityByDate } = calendar;
  const isReturning = isLongAbsence(streak.lastActiveDate, today);
  const hasProgress =
    activityByDate.size > 0 || [...planOptions.itemStates.values()].some(isLearned);

  const resumeSession = useCallback(() => {
    study.resumeSession();
    router.navigate("/session");
  }, [study]);

  useFocusEffect(
    useCallback(() => {
      if (study.store.getState().isInterrupted) resumeSession();
    }, [study, resumeSession]),
  );

  function startSession(mode: SessionMode): void {
    study.startSession(mode);
    router.navigate("/session");
  }

  return {
    streakLength: streak.current,
    todayXp: activityByDate.get(today)?.xp ?? 0,
    isBeginner: hasSynced && !hasProgress,
    isReturning,
    isDone: !canResume && isDoneForToday(finishTime, calendar),
    mainAction: canResume
      ? ("resume" as const)
      : getRecommendedMode({ ...planOptions, isReturning }),
    nextLesson: getNextLesson(planOptions),
    startSession,
    resumeSession,
  };
}
