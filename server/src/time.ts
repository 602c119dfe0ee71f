import { MS_PER_DAY, MS_PER_MINUTE } from "@sumizora/core";

export function addMinutes(date: Date, minutes: number): Date {
  return new Date(date.getTime() + minutes * MS_PER_MINUTE);
}

/** Adds 24-hour days, whatever the host's time zone. */
export function addDays(date: Date, days: number): Date {
  return new Date(date.getTime() + days * MS_PER_DAY);
}
