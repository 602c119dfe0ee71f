import { toZonedTime } from "date-fns-tz/toZonedTime";
import { lightFormat } from "date-fns/lightFormat";

import type { LocalDate } from "./types.ts";

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

const DATE_FORMAT = "yyyy-MM-dd";

// Intl is slow on Hermes, and marking a level as known creates a thousand reviews with one `now`.
let lastResult: { now: number; timeZone: string; date: LocalDate } | undefined;

/** Returns the date at epoch milliseconds `now` in the IANA zone `timeZone`. */
export function getLocalDate(now: number, timeZone: string): LocalDate {
  if (lastResult?.now !== now || lastResult.timeZone !== timeZone) {
    lastResult = { now, timeZone, date: formatLocalDate(now, timeZone) };
  }
  return lastResult.date;
}

function formatLocalDate(now: number, timeZone: string): LocalDate {
  try {
    return lightFormat(toZonedTime(now, timeZone), DATE_FORMAT);
  } catch {
    // Hermes rejects some valid zones. The system zone keeps answers recordable.
    return lightFormat(now, DATE_FORMAT);
  }
}

/** Returns the number of days since 1970-01-01. Parsing as UTC avoids daylight saving offsets. */
export function getEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

/** The inverse of `getEpochDay`. */
export function getDateOfEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, DATE_FORMAT.length);
}
