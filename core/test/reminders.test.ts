import { format } from "date-fns";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { getCatalogueIndex, planReminders } from "../src/index.ts";

const { itemsById } = getCatalogueIndex();

beforeEach(() => void vi.stubEnv("TZ", "Europe/London"));
afterEach(() => void vi.unstubAllEnvs());

function plan({
  now = "2026-01-10T09:00",
  studiedDates = [],
  lessonIds = ["休"],
  ...options
} = {}) {
  return planReminders({
    now: new Date(now).getTime(),
    time: { hours: 19, minutes: 30 },
    timeZone: "Europe/London",
    deviceTimeZone: "Europe/London",
    activityByDate: new Map(studiedDates.map((date) => [date, { reviews: 1 }])),
    lessons: lessonIds.map((id) => itemsById.get(id)),
    ...options,
  });
}

const listDays = (reminders) => reminders.map(({ at }) => new Date(at).getDate());

test("a week is planned, from today", () => {
  expect(listDays(plan())).toEqual([10, 11, 12, 13, 14, 15, 16]);
});

test.each(["19:29:58", "19:30:00", "23:59:00"])("at %s the week starts tomorrow", (time) => {
  expect(listDays(plan({ now: `2026-01-10T${time}` }))).toEqual([11, 12, 13, 14, 15, 16, 17]);
});

test("a day with study is skipped", () => {
  expect(listDays(plan({ studiedDates: ["2026-01-10"] }))).toEqual([11, 12, 13, 14, 15, 16]);
});

test("the study day follows the learner's time zone, not the device's", () => {
  // 19:30 in London is already 11 January in Tokyo.
  expect(listDays(plan({ timeZone: "Asia/Tokyo", studiedDates: ["2026-01-10"] }))).toContain(10);
});

test.each([
  ["Asia/Tokyo", "2026-01-10T19:30+09:00"],
  ["America/Los_Angeles", "2026-01-10T19:30-08:00"],
  ["Rejected/Zone", "2026-01-10T19:30Z"],
])("with deviceTimeZone %s, the first is at %s", (deviceTimeZone, expected) => {
  expect(plan({ deviceTimeZone })[0].at).toBe(Date.parse(expected));
});

test("the time of day holds across a change of the clocks", () => {
  const reminders = plan({ now: "2026-03-26T09:00" });
  expect(new Set(reminders.map(({ at }) => format(at, "HH:mm xxx")))).toEqual(
    new Set(["19:30 +00:00", "19:30 +01:00"]),
  );
});

test("the text names the next kanji, not the part before it", () => {
  expect(plan({ lessonIds: ["亻", "休"] })[0]).toMatchObject({
    title: "Your next kanji is 休",
    body: "It means “rest”. A few minutes will light its star.",
  });
});

test("the text does not change as an absence grows", () => {
  expect(new Set(plan().map(({ title, body }) => title + body)).size).toBe(1);
});

test("at the end of the path the text invites practice", () => {
  expect(plan({ lessonIds: [] })[0].title).toBe("A few minutes of kanji?");
});
