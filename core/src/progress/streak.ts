import { getEpochDay } from "./dates.ts";
import type { LocalDate, Progress, Streak } from "./types.ts";

/**
 * The current streak is the run of active dates that includes `today` or the day before. The run
 * may end after `today`, as it does when the learner has just moved to a zone further west.
 */
export function getStreak({ days }: Pick<Progress, "days">, today: LocalDate): Streak {
  const currentDay = getEpochDay(today);
  const streak: Streak = { current: 0, longest: 0, lastActiveDate: null };
  let runStartDay = -Infinity;
  let previousDay = -Infinity;

  for (const date of [...days.keys()].sort()) {
    const day = getEpochDay(date);
    if (day !== previousDay + 1) runStartDay = day;
    previousDay = day;

    const runLength = day - runStartDay + 1;
    streak.longest = Math.max(streak.longest, runLength);
    // A run that starts in the future was recorded with a wrong clock.
    if (runStartDay > currentDay + 1) continue;
    streak.lastActiveDate = date;
    if (day >= currentDay - 1) streak.current = Math.max(streak.current, runLength);
  }
  return streak;
}
