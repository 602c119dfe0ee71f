import { listDaysInTimeOrder } from "./activity.ts";
import { getLocalDate } from "./dates.ts";
import { convertDate, getStreak } from "./streak.ts";
import type {
  ActivityTotals,
  DayActivity,
  DayPeriod,
  LocalDate,
  Progress,
  Streak,
  ZonedTime,
} from "./types.ts";

/** The learner's activity, as it is shown at one moment in one time zone. */
export interface Calendar {
  today: LocalDate;
  streak: Streak;
  /** Holds only dates with at least one review. */
  activityByDate: ReadonlyMap<LocalDate, ActivityTotals>;
}

export function buildCalendar(days: Progress["days"], { now, timeZone }: ZonedTime): Calendar {
  const today = getLocalDate(now, timeZone);
  const present = { date: today, timeZone, firstAt: now, lastAt: now };
  const sortedDays = listDaysInTimeOrder(days);
  return {
    today,
    streak: getStreak(sortedDays, present),
    activityByDate: sumActivityByDate(sortedDays, present),
  };
}

/**
 * The last day before a change of time zone takes its date in the new zone. It is then never ahead
 * of today, and study on both sides of the change falls on one date.
 */
function sumActivityByDate(sortedDays: readonly DayActivity[], present: DayPeriod) {
  const activityByDate = new Map<LocalDate, ActivityTotals>();
  for (const [index, day] of sortedDays.entries()) {
    const date = convertDate(day, day.lastAt, sortedDays[index + 1] ?? present);
    const { reviews = 0, xp = 0, durationMs = 0 } = activityByDate.get(date) ?? {};
    activityByDate.set(date, {
      reviews: reviews + day.reviews,
      xp: xp + day.xp,
      durationMs: durationMs + day.durationMs,
    });
  }
  return activityByDate;
}
