import type { CatalogueIndex } from "../catalogue/types.ts";
import { listDaysInTimeOrder } from "../progress/activity.ts";
import { getDateOfEpochDay, getEpochDay } from "../progress/dates.ts";
import type { ItemStates, LocalDate, Progress } from "../progress/types.ts";
import { isLongAbsence } from "../scheduling/recommendation.ts";

const MAX_POINT_COUNT = 53;

/** A value for the dates from `startDate` through `endDate`. */
export interface SeriesPoint {
  startDate: LocalDate;
  endDate: LocalDate;
  value: number;
}

/** Returns the running total of learned kanji, from the first one through `today`. */
export function getLearnedSeries(
  { items }: CatalogueIndex,
  itemStates: ItemStates,
  today: LocalDate,
): SeriesPoint[] {
  const learnedKanji = items.flatMap(({ id, isRadical }) => {
    const date = itemStates.get(id)?.learnedOn;
    return date && !isRadical ? { date } : [];
  });
  let total = 0;
  return groupByPeriod(learnedKanji, today).map(({ entries, ...period }) => {
    total += entries.length;
    return { ...period, value: total };
  });
}

/** Returns the mean session duration in milliseconds, for each period that has a session. */
export function getSessionTimeSeries(days: Progress["days"], today: LocalDate): SeriesPoint[] {
  return groupByPeriod(listSessions(days), today)
    .filter(({ entries }) => entries.length > 0)
    .map(({ entries, ...period }) => {
      const totalMs = entries.reduce((sum, { durationMs }) => sum + durationMs, 0);
      return { ...period, value: totalMs / entries.length };
    });
}

interface SessionTime {
  date: LocalDate;
  lastDate: LocalDate;
  durationMs: number;
}

/** A session that passes midnight, or is resumed on a later date, counts on its first date. */
function listSessions(days: Progress["days"]): SessionTime[] {
  const sessions: SessionTime[] = [];
  const sessionsByKey = new Map<string, SessionTime>();
  for (const { date, sessions: durationsByKey } of listDaysInTimeOrder(days)) {
    for (const [key, durationMs] of durationsByKey) {
      let session = sessionsByKey.get(key);
      // No session outlasts a long absence, whereas an abbreviated id can recur.
      if (!session || isLongAbsence(session.lastDate, date)) {
        session = { date, lastDate: date, durationMs: 0 };
        sessions.push(session);
        sessionsByKey.set(key, session);
      }
      session.lastDate = date;
      session.durationMs += durationMs;
    }
  }
  return sessions;
}

/**
 * Splits the time from the earliest entry through `today` into equal periods, oldest first. Entries
 * after `today`, from another zone or a wrong clock, count in the last period.
 */
function groupByPeriod<Entry extends { date: LocalDate }>(entries: Entry[], today: LocalDate) {
  if (entries.length === 0) return [];
  const lastDay = getEpochDay(today);
  const agesInDays = entries.map(({ date }) => Math.max(0, lastDay - getEpochDay(date)));
  const dayCount = Math.max(...agesInDays) + 1;
  const periodLength = Math.ceil(dayCount / MAX_POINT_COUNT);

  const periods = Array.from({ length: Math.ceil(dayCount / periodLength) }, (_, index) => ({
    startDate: getDateOfEpochDay(lastDay - (index + 1) * periodLength + 1),
    endDate: getDateOfEpochDay(lastDay - index * periodLength),
    entries: [] as Entry[],
  }));
  entries.forEach((entry, index) => {
    periods[Math.floor(agesInDays[index]! / periodLength)]?.entries.push(entry);
  });
  return periods.reverse();
}
