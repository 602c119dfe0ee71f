import { settingsSchema } from "@sumizora/core";
import { expect, test } from "vitest";

import { filterTimeZones, listTimeZones } from "@/services/settings/time-zones";
import { getZoneClock, parseUtcOffset } from "@/services/settings/utc-offsets";

const SUMMER_TIME = Date.parse("2026-07-01T12:00:00Z");

const zones = listTimeZones();

test.each([
  [" NEW  york ", "America/New_York"],
  ["America/New_York", "America/New_York"],
  ["são paulo", "America/Sao_Paulo"],
  ["osaka", "Asia/Tokyo"],
  ["germ", "Europe/Berlin"],
  ["calcutta", "Asia/Kolkata"],
  ["utc", "UTC"],
  ["Coordinated Universal Time", "UTC"],
  ["U.K.", "Europe/London"],
  ["England", "Europe/London"],
  ["Sydney", "Australia/Sydney"],
  ["Amsterdam", "Europe/Amsterdam"],
  ["pst", "America/Los_Angeles"],
  ["India", "Asia/Kolkata"],
  ["St. John’s", "America/St_Johns"],
  ["Kyoto", "Asia/Tokyo"],
  ["Kyōto, Japan", "Asia/Tokyo"],
  ["Seattle", "America/Los_Angeles"],
  ["Boston", "America/New_York"],
  ["Edinburgh", "Europe/London"],
  ["lond", "Europe/London"],
  ["UTC+9", "Asia/Tokyo"],
  ["GMT+5:30", "Asia/Kolkata"],
  ["utc-7", "America/Los_Angeles"],
])("the query %j finds %s first", (query, expectedName) => {
  expect(filterTimeZones(zones, query, SUMMER_TIME)[0].name).toBe(expectedName);
});

test.each([
  ["ＵＴＣ＋９", 540],
  ["GMT +09:00", 540],
  ["utc+10", 600],
  ["UTC−3:30", -210],
  ["+0545", 345],
  ["+530", 330],
  ["+5.5", 330],
  ["UTC", undefined],
])("%j is an offset of %j minutes", (text, expectedMinutes) => {
  expect(parseUtcOffset(text)).toBe(expectedMinutes);
});

test.each([
  ["Asia/Tokyo", { time: "21:00", offsetText: "UTC+9" }],
  ["America/St_Johns", { time: "09:30", offsetText: "UTC-2:30" }],
  ["UTC", { time: "12:00", offsetText: "UTC+0" }],
  ["Nowhere/Unknown", undefined],
])("the clock of %s is %j", (timeZone, expectedClock) => {
  expect(getZoneClock(timeZone, SUMMER_TIME)).toEqual(expectedClock);
});

test("a pattern is treated as text", () => {
  expect(filterTimeZones(zones, ".*", SUMMER_TIME)).toEqual([]);
});

test("every listed zone is a valid setting", () => {
  const { timeZone } = settingsSchema.shape;
  expect(zones.filter(({ name }) => !timeZone.safeParse(name).success)).toEqual([]);
});
