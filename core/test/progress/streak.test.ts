import { describe, expect, test } from "vitest";

import {
  applyReviews,
  buildCalendar,
  createEmptyProgress,
  foldReviews,
  getLocalDate,
  MS_PER_DAY,
} from "../../src/progress/index.ts";
import { makeReview } from "./fixtures.ts";

const SYDNEY = "Australia/Sydney";
const LONDON = "Europe/London";

function makeReviewsAt(timestamps, timeZone) {
  return timestamps.map((timestamp) => makeReview({ now: Date.parse(timestamp), timeZone }));
}

function makeMarchReviews(...daysOfMonth) {
  return daysOfMonth.map((day) => makeReview({ now: Date.UTC(2026, 2, day, 12) }));
}

function getStreak({ days }, date, timeZone = "UTC") {
  return buildCalendar(days, { now: Date.parse(`${date}T12:00Z`), timeZone }).streak;
}

describe("getLocalDate", () => {
  test.each([
    ["2020-10-03T23:59:00+10:00", "2020-10-03"],
    ["2020-10-04T00:01:00+10:00", "2020-10-04"],
    ["2020-10-04T03:00:00+11:00", "2020-10-04"],
    ["2020-10-04T23:59:00+11:00", "2020-10-04"],
    ["2020-10-05T00:01:00+11:00", "2020-10-05"],
  ])("maps %s to %s across Sydney's clock change", (timestamp, expected) => {
    expect(getLocalDate(Date.parse(timestamp), SYDNEY)).toBe(expected);
  });

  test("uses the system zone when timeZone is unsupported", () => {
    const now = new Date(2026, 2, 1, 23, 59).getTime();
    expect(getLocalDate(now, "Atlantis/Capital")).toBe("2026-03-01");
  });
});

describe("the streak", () => {
  test("is empty with no reviews", () => {
    expect(getStreak(createEmptyProgress(), "2026-03-01")).toEqual({
      current: 0,
      longest: 0,
      lastActiveDate: null,
    });
  });

  test("stays alive through the day after the last review", () => {
    expect(getStreak(foldReviews(makeMarchReviews(1, 2, 3)), "2026-03-04").current).toBe(3);
  });

  test("reads 0 once a day has been missed", () => {
    expect(getStreak(foldReviews(makeMarchReviews(1, 2, 3)), "2026-03-05")).toEqual({
      current: 0,
      longest: 3,
      lastActiveDate: "2026-03-03",
    });
  });

  test("acceptance 8: restarts at 1 after a missed day and keeps the longest", () => {
    const progress = foldReviews(makeMarchReviews(1, 2, 3, 4, 5, 7));
    expect(getStreak(progress, "2026-03-07")).toMatchObject({ current: 1, longest: 5 });
  });

  test("counts reviews at 23:59 and 00:01 as two days", () => {
    const reviews = makeReviewsAt(["2026-03-01T23:59+11:00", "2026-03-02T00:01+11:00"], SYDNEY);
    expect(getStreak(foldReviews(reviews), "2026-03-02", SYDNEY).current).toBe(2);
  });

  test("continues across Sydney's 23-hour day", () => {
    const reviews = makeReviewsAt(
      ["2020-10-03T23:30+10:00", "2020-10-04T23:30+11:00", "2020-10-05T00:30+11:00"],
      SYDNEY,
    );
    expect(getStreak(foldReviews(reviews), "2020-10-05", SYDNEY).current).toBe(3);
  });

  describe("after 800 mornings in Sydney and a move to London", () => {
    const lastMorning = Date.parse("2026-03-02T08:00+11:00");
    const reviews = Array.from({ length: 800 }, (_, index) =>
      makeReview({ now: lastMorning - index * MS_PER_DAY, timeZone: SYDNEY }),
    );

    test("is 800 while London is still on the previous date", () => {
      expect(
        getStreak(foldReviews(reviews), getLocalDate(lastMorning, LONDON), LONDON).current,
      ).toBe(800);
    });

    test("grows on the next London date", () => {
      const londonReviews = makeReviewsAt(["2026-03-03T08:00Z"], LONDON);
      const progress = foldReviews([...reviews, ...londonReviews]);
      expect(getStreak(progress, "2026-03-03", LONDON).current).toBe(801);
    });
  });

  test("joins two runs when a late device fills the gap", () => {
    const lateReview = makeReview({ kanjiId: "林", now: Date.UTC(2026, 2, 3) });
    const progress = applyReviews(foldReviews(makeMarchReviews(1, 2, 4, 5)), [lateReview]);
    expect(getStreak(progress, "2026-03-05")).toMatchObject({ current: 5, longest: 5 });
  });

  test("is not kept alive by a review dated far in the future", () => {
    expect(getStreak(foldReviews(makeMarchReviews(1, 2, 30)), "2026-03-10")).toMatchObject({
      current: 0,
      lastActiveDate: "2026-03-02",
    });
  });
});
