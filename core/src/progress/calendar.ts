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

type DateActivity = ActivityTotals & Pick<DayPeriod, "firstAt" | "lastAt">;

/** The learner's activity, as it is shown at one moment in one time zone. */
export interface Calendar {
  today: LocalDate;
  streak: Streak;
  /** Holds only dates with at least one review. */
  activityByDate: ReadonlyMap<LocalDate, DateActivity>;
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
 * The last day before each change of time zone takes its date in the present zone. It is then never
 * ahead of today, and study on both sides of the change falls on one date.
 */
function sumActivityByDate(sortedDays: readonly DayActivity[], present: DayPeriod) {
  const activityByDate = new Map<LocalDate, DateActivity>();
  for (const [index, day] of sortedDays.entries()) {
    const precedesZoneChange = day.timeZone !== (sortedDays[index + 1] ?? present).timeZone;
    // Zones can be more than 24 hours apart, which puts two days ahead of today.
    const isConverted = precedesZoneChange || day.date > present.date;
    const date = isConverted ? convertDate(day, day.lastAt, present) : day.date;
    const sum = activityByDate.get(date) ?? { ...day, reviews: 0, xp: 0, durationMs: 0 };
    activityByDate.set(date, {
      reviews: sum.reviews + day.reviews,
      xp: sum.xp + day.xp,
      durationMs: sum.durationMs + day.durationMs,
      firstAt: sum.firstAt,
      lastAt: Math.max(sum.lastAt, day.lastAt),
    });
  }
  return activityByDate;
}
