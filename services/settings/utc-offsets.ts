import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";

const OFFSET_PATTERN = /^(?:utc|gmt)?([-+])(\d{1,2}?(?:\.\d+)?):?(\d{2})?$/i;

/** Returns the minutes east of UTC for text such as "UTC+9", "GMT −3:30", "+0545" or "+5.5". */
export function parseUtcOffset(text: string): number | undefined {
  const compactText = text
    .normalize("NFKC")
    .replace(/\s/g, "")
    .replace(/[−–—ー]/, "-");
  const [, sign, hours, minutes = 0] = OFFSET_PATTERN.exec(compactText) ?? [];
  if (!sign) return undefined;
  const absoluteMinutes = Number(hours) * 60 + Number(minutes);
  return sign === "-" ? -absoluteMinutes : absoluteMinutes;
}

/** Returns undefined for a zone that the platform rejects, as Hermes does some valid ones. */
export function getZoneClock(timeZone: string, now: number) {
  try {
    const [time, offset = ""] = formatInTimeZone(now, timeZone, "HH:mm xxx").split(" ");
    return { time, offsetText: `UTC${offset.replace(/^(.)0/, "$1").replace(":00", "")}` };
  } catch {
    return undefined;
  }
}
