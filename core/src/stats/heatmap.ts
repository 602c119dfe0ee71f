import type { Calendar } from "../progress/calendar.ts";
import { getDateOfEpochDay, getEpochDay } from "../progress/dates.ts";
import type { LocalDate } from "../progress/types.ts";

export const HEATMAP_WEEK_COUNT = 52;
export const DAYS_PER_WEEK = 7;

/** The lowest review count of each colour step. */
export const HEATMAP_STEP_MINIMUMS = [0, 1, 11, 31, 61] as const;

/** 1970-01-01 was a Thursday. */
const EPOCH_DAYS_SINCE_MONDAY = 3;

export interface HeatmapCell {
  date: LocalDate;
  /** An index into HEATMAP_STEP_MINIMUMS. */
  step: number;
}

export function getHeatmapStep(reviewCount: number): number {
  return HEATMAP_STEP_MINIMUMS.findLastIndex((minimum) => reviewCount >= minimum);
}

/** Returns a cell for each day from the Monday 51 weeks before this week through `today`. */
export function buildHeatmap({
  today,
  activityByDate,
}: Pick<Calendar, "today" | "activityByDate">): HeatmapCell[] {
  const lastDay = getEpochDay(today);
  const daysSinceMonday = (lastDay + EPOCH_DAYS_SINCE_MONDAY) % DAYS_PER_WEEK;
  const firstDay = lastDay - daysSinceMonday - (HEATMAP_WEEK_COUNT - 1) * DAYS_PER_WEEK;
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => {
    const date = getDateOfEpochDay(firstDay + index);
    return { date, step: getHeatmapStep(activityByDate.get(date)?.reviews ?? 0) };
  });
}
