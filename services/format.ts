import { MS_PER_MINUTE } from "@sumizora/core";

/** Groups thousands. Hermes's Intl is too slow to call while rendering. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** For nouns whose plural adds an s: "1 day", "1,200 days". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** Returns "45 s", "2.5 min", "19 min", "1.5 h" or "120 h". */
export function formatDuration(durationMs: number): string {
  const roundAmount = (amount: number) => Number(amount.toFixed(amount < 10 ? 1 : 0));
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) return `${seconds} s`;
  const minutes = roundAmount(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${formatNumber(roundAmount(seconds / 3600))} h`;
}

/** Returns "just now", "5 minutes ago", "1 hour ago" or "12 days ago". */
export function formatTimeAgo(elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / MS_PER_MINUTE);
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) return `${formatCount(Math.floor(hours / 24), "day")} ago`;
  if (hours >= 1) return `${formatCount(hours, "hour")} ago`;
  return minutes >= 1 ? `${formatCount(minutes, "minute")} ago` : "just now";
}

/** Returns "New York" for America/New_York. */
export function formatZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}
