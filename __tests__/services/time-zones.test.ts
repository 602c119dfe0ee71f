import { settingsSchema } from "@sumizora/core";
import { expect, test } from "vitest";

import { filterTimeZones, listTimeZones } from "@/services/settings/time-zones";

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
])("the query %j finds %s first", (query, expectedName) => {
  expect(filterTimeZones(zones, query)[0].name).toBe(expectedName);
});

test("a pattern is treated as text", () => {
  expect(filterTimeZones(zones, ".*")).toEqual([]);
});

test("every listed zone is a valid setting", () => {
  const { timeZone } = settingsSchema.shape;
  expect(zones.filter(({ name }) => !timeZone.safeParse(name).success)).toEqual([]);
});
