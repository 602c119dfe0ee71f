import {
  getNextLesson,
  getRecommendedMode,
  isLongAbsence,
  isSessionInProgress,
  type SessionMode,
} from "@sumizora/core";
import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useCalendar } from "@/hooks/useCalendar";
import { usePlanOptions } from "@/hooks/useStudyScope";
import { useStudyService, useStudyState } from "@/hooks/useStudyService";

export type StudyHome = ReturnType<typeof useStudyHome>;

export function useStudyHome() {
  const study = useStudyService();
  const { session, finishedOn } = useStudyState((state) => state);
  const planOptions = usePlanOptions();
  const { today, streak, activityByDate } = useCalendar();

  const { reviews = 0, xp = 0 } = activityByDate.get(today) ?? {};
  const isReturning = isLongAbsence(streak.lastActiveDate, today);
  const canResume = isSessionInProgress(session);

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
    todayXp: xp,
    isBeginner: planOptions.itemStates.size === 0,
    isReturning,
    // The review count shows a session that was finished on another device.
    isDone: !canResume && (finishedOn === today || reviews >= planOptions.dailySize),
    mainAction: canResume
      ? ("resume" as const)
      : getRecommendedMode({ ...planOptions, isReturning }),
    nextLesson: getNextLesson(planOptions),
    startSession,
    resumeSession,
  };
}
