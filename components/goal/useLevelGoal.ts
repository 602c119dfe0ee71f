import {
  countLessonsToFinish,
  getSetKey,
  measurePace,
  type JlptLevel,
  type LocalDate,
} from "@sumizora/core";
import { useStore } from "zustand";

import { useCalendar } from "@/hooks/useCalendar";
import { usePlanOptions } from "@/hooks/useStudyScope";
import { useUserServices } from "@/hooks/useUserServices";

export type Forecast = ReturnType<typeof useLevelGoal>["forecast"];

export function useLevelGoal(level: JlptLevel) {
  const { goals } = useUserServices().collections;
  const key = getSetKey({ type: "level", level });
  const goal = useStore(goals.store, ({ values }) => values.get(key));
  const options = usePlanOptions();
  const { today, activityByDate } = useCalendar();

  const pace = measurePace({ ...options, today, activityByDate, baseline: goal?.baseline });

  return {
    forecast: { today, pace, ...countLessonsToFinish(level, options) },
    goalDate: goal?.date,
    saveGoal: (date: LocalDate) =>
      goals.setValue(key, { date, baseline: { endDate: today, dailySize: pace.dailySize } }),
    deleteGoal: () => goals.setValue(key, null),
  };
}
