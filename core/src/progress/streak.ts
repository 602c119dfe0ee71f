import { getEpochDay, getLocalDate, MS_PER_DAY } from "./dates.ts";
import type { DayPeriod, LocalDate, Streak } from "./types.ts";

/**
 * Counts runs of active dates in `days`, which are in time order. Across a change of time zone, a
 * date is missed only if it is missed in both zones, and new only if it is new in both.
 */
export function getStreak(days: readonly DayPeriod[], present: DayPeriod): Streak {
  const streak: Streak = { current: 0, longest: 0, lastActiveDate: null };
  let run: DayPeriod[] = [];

  for (const [index, day] of days.entries()) {
    const previousDay = days[index - 1];
    if (previousDay && hasMissedDate(previousDay, day)) run = [];
    const lastCountedDay = run.at(-1);
    if (!lastCountedDay || isNewDate(lastCountedDay, day)) run.push(day);

    streak.longest = Math.max(streak.longest, run.length);
    // A day that is far in the future was recorded with a wrong clock.
    if (day.firstAt > present.firstAt + MS_PER_DAY) continue;
    streak.lastActiveDate = day.date;
    streak.current = run.length;
  }
  const lastDay = days.findLast(({ date }) => date === streak.lastActiveDate);
  return lastDay && hasMissedDate(lastDay, present) ? { ...streak, current: 0 } : streak;
}

/** Returns the date that `time`, a moment of `period`, has in the time zone of `observer`. */
export function convertDate(period: DayPeriod, time: number, observer: DayPeriod): LocalDate {
  const { timeZone } = observer;
  const needsConversion = timeZone !== null && timeZone !== period.timeZone;
  return needsConversion ? getLocalDate(time, timeZone) : period.date;
}

function hasMissedDate(earlier: DayPeriod, later: DayPeriod): boolean {
  return (
    hasDateBetween(earlier.date, later.date) &&
    hasDateBetween(earlier.date, convertDate(later, later.firstAt, earlier)) &&
    hasDateBetween(convertDate(earlier, earlier.lastAt, later), later.date)
  );
}

function isNewDate(earlier: DayPeriod, later: DayPeriod): boolean {
  return (
    earlier.date < convertDate(later, later.lastAt, earlier) &&
    convertDate(earlier, earlier.firstAt, later) < later.date
  );
}

function hasDateBetween(startDate: LocalDate, endDate: LocalDate): boolean {
  return getEpochDay(endDate) - getEpochDay(startDate) > 1;
}
