import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { set } from "date-fns/set";

import type { KanjiSummary } from "./catalogue/index.ts";
import { getLocalDate, type Calendar } from "./progress/index.ts";

/** Only the app plans reminders, so they stop this many days after it was last used. */
const REMINDER_COUNT = 7;
/** iOS rejects a trigger whose time has passed when the request reaches it. */
const MIN_LEAD_MS = 5_000;

/** On the device's clock. */
export interface TimeOfDay {
  hours: number;
  minutes: number;
}

export interface Reminder {
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
}

interface ReminderOptions extends Pick<Calendar, "activityByDate"> {
  now: number;
  time: TimeOfDay;
  /** The zone of the study day, which may differ from the device's. */
  timeZone: string;
  /** Hermes keeps the zone of its launch for `Date`, so the current one is passed in. */
  deviceTimeZone: string;
  /** The next lessons, in order. */
  lessons: readonly KanjiSummary[];
}

/** Returns a reminder for each day of the coming week that has no study yet. */
export function planReminders(options: ReminderOptions): Reminder[] {
  const { now, time, timeZone, deviceTimeZone, activityByDate, lessons } = options;
  const today = parseISO(getLocalDate(now, deviceTimeZone));
  const text = formatReminderText(lessons);
  return Array.from({ length: REMINDER_COUNT + 1 }, (_, dayOffset) =>
    getEpochTime(setTimeOfDay(addDays(today, dayOffset), time), deviceTimeZone),
  )
    .filter((at) => at >= now + MIN_LEAD_MS)
    .slice(0, REMINDER_COUNT)
    .filter((at) => !activityByDate.has(getLocalDate(at, timeZone)))
    .map((at) => ({ at, ...text }));
}

export function setTimeOfDay(date: Date, { hours, minutes }: TimeOfDay): Date {
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Hermes rejects some valid zones. Like `getLocalDate`, this then uses the zone of `Date`. */
function getEpochTime(clockTime: Date, timeZone: string): number {
  return fromZonedTime(clockTime, timeZone).getTime() || clockTime.getTime();
}

function formatReminderText(lessons: readonly KanjiSummary[]) {
  // Notifications use the system's fonts, which lack many parts.
  const kanji = lessons.find(({ isRadical }) => !isRadical);
  if (!kanji) {
    return { title: "A few minutes of kanji?", body: "Your stars brighten each time you study." };
  }
  return {
    title: `Your next kanji is ${kanji.id}`,
    body: `It means “${kanji.keyword}”. A few minutes will light its star.`,
  };
}
