import {
  getNextLesson,
  getRecommendedMode,
  getStreak,
  isLearned,
  isLongAbsence,
  type SessionMode,
} from "@sumizora/core";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useMemo } from "react";

import { useAccess } from "@/hooks/useAccess";
import { useFocusedStore } from "@/hooks/useFocusedStore";
import { useProgress } from "@/hooks/useProgress";
import { useSettings } from "@/hooks/useSettings";
import { useStudyScope } from "@/hooks/useStudyScope";
import { useStudyService, useStudyState } from "@/hooks/useStudyService";
import { useToday } from "@/hooks/useToday";
import { useUserServices } from "@/hooks/useUserServices";
import { isInProgress } from "@/services/study/session-state";

import { useVisitTime } from "./useVisitTime";

export type StudyHome = ReturnType<typeof useStudyHome>;

export function useStudyHome() {
  const service = useStudyService();
  const { session, consecutiveStrengthenCount, priorityIds } = useStudyState((state) => state);
  const scope = useStudyScope();
  const { days } = useProgress();
  const { dailySize } = useSettings().settings;
  const { access } = useAccess();
  const isRestoring = useFocusedStore(
    useUserServices().sync.store,
    ({ status, failureCount, hasSynced }) =>
      status === "syncing" && failureCount === 0 && (!hasSynced || access === "stale"),
  );
  const today = useToday();
  const now = useVisitTime();

  const streak = useMemo(() => getStreak({ days }, today), [days, today]);
  const isReturning = isLongAbsence(streak.lastActiveDate, today);

  const resumeSession = useCallback(() => {
    service.resumeSession();
    router.navigate("/session");
  }, [service]);

  useFocusEffect(
    useCallback(() => {
      if (service.store.getState().isInterrupted) resumeSession();
    }, [service, resumeSession]),
  );

  function startSession(mode: SessionMode): void {
    service.startSession(mode);
    router.navigate("/session");
  }

  return {
    streakLength: streak.current,
    todayXp: days.get(today)?.xp ?? 0,
    isReturning,
    /** A session built now would repeat another device's lessons, or leave out a subscriber's. */
    isRestoring,
    canStrengthen: scope.catalogue.items.some(
      (item) => isLearned(scope.itemStates.get(item.id)) && !scope.isLocked(item),
    ),
    mainAction: isInProgress(session)
      ? ("resume" as const)
      : getRecommendedMode({ ...scope, dailySize, now, isReturning, consecutiveStrengthenCount }),
    nextLesson: getNextLesson(scope, priorityIds),
    startSession,
    resumeSession,
  };
}
