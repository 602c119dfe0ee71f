import { getEpochDay } from "../progress/dates.ts";
import type { LocalDate } from "../progress/types.ts";
import { findRequiredSize, forecastDayCount, type Pace } from "./forecast.ts";

export type GoalOutlook =
  { status: "expired" | "on-track" | "unreachable" } | { status: "reachable"; dailySize: number };

interface OutlookOptions {
  today: LocalDate;
  lessonCount: number;
  pace: Pace;
}

export function getGoalOutlook(
  goalDate: LocalDate,
  { today, lessonCount, pace }: OutlookOptions,
): GoalOutlook {
  const dayCount = getEpochDay(goalDate) - getEpochDay(today);
  if (dayCount < 0) return { status: "expired" };
  if (forecastDayCount(lessonCount, pace) <= dayCount) return { status: "on-track" };
  const dailySize = findRequiredSize(lessonCount, dayCount, pace);
  return dailySize === null ? { status: "unreachable" } : { status: "reachable", dailySize };
}
