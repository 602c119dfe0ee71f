import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  buildCalendar,
  buildHeatmap,
  foldReviews,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from "../../src/index.ts";
import { makeReview } from "./fixtures.ts";

const LOS_ANGELES = "America/Los_Angeles";
const TOKYO = "Asia/Tokyo";

/** Returns one review on each of five days, the last at `lastTime`. */
function makeFiveDays(lastTime, timeZone) {
  return [4, 3, 2, 1, 0].map((daysAgo) =>
    makeReview({ now: lastTime - daysAgo * MS_PER_DAY, timeZone }),
  );
}

function getCalendar(reviews, now, timeZone) {
  return buildCalendar(foldReviews(reviews).days, { now, timeZone });
}

describe("after five evenings in Los Angeles and a change to Tokyo", () => {
  const reviews = makeFiveDays(Date.parse("2026-02-05T21:00-08:00"), LOS_ANGELES);
  const nextMorning = Date.parse("2026-02-06T08:00-08:00");

  test("the streak is still 5", () => {
    expect(getCalendar(reviews, nextMorning, TOKYO).streak.current).toBe(5);
  });

  test("the streak is still 5 for reviews that do not state their zone", () => {
    const zonelessReviews = reviews.map((review) => ({ ...review, timeZone: undefined }));
    expect(getCalendar(zonelessReviews, nextMorning, TOKYO).streak.current).toBe(5);
  });

  test("the next review makes it 6", () => {
    const review = makeReview({ now: nextMorning, timeZone: TOKYO });
    expect(getCalendar([...reviews, review], nextMorning, TOKYO).streak.current).toBe(6);
  });

  test("a date that is missed in both zones resets it", () => {
    expect(getCalendar(reviews, nextMorning + MS_PER_DAY, TOKYO).streak.current).toBe(0);
  });
});

describe("any change of zone, a minute after the fifth day's review", () => {
  const zoneArbitrary = fc.constantFrom(
    LOS_ANGELES,
    TOKYO,
    "UTC",
    "Asia/Kolkata",
    "Pacific/Auckland",
    "Pacific/Honolulu",
  );
  const changeArbitrary = fc
    .record({ oldZone: zoneArbitrary, timeZone: zoneArbitrary, hour: fc.nat(23) })
    .map(({ oldZone, timeZone, hour }) => {
      const lastTime = Date.UTC(2026, 1, 5, hour, 10);
      return { reviews: makeFiveDays(lastTime, oldZone), now: lastTime + MS_PER_MINUTE, timeZone };
    });

  function assertForEveryChange(assertChange) {
    fc.assert(fc.property(changeArbitrary, assertChange), { seed: 1, numRuns: 300 });
  }

  test("does not break the streak within a day", () => {
    assertForEveryChange(({ reviews, now, timeZone }) => {
      expect(getCalendar(reviews, now + MS_PER_DAY, timeZone).streak.current).toBe(5);
    });
  });

  test("does not count more study as another day", () => {
    assertForEveryChange(({ reviews, now, timeZone }) => {
      const { streak } = getCalendar([...reviews, makeReview({ now, timeZone })], now, timeZone);
      expect(streak).toMatchObject({ current: 5, longest: 5 });
    });
  });

  test("counts the next day's study as one more day", () => {
    assertForEveryChange(({ reviews, now, timeZone }) => {
      const review = makeReview({ now: now + MS_PER_DAY, timeZone });
      expect(getCalendar([...reviews, review], now + MS_PER_DAY, timeZone).streak.current).toBe(6);
    });
  });

  test("hides no review from the heatmap", () => {
    assertForEveryChange(({ reviews, now, timeZone }) => {
      const calendar = getCalendar(reviews, now, timeZone);
      const counts = buildHeatmap(calendar).map(
        ({ date }) => calendar.activityByDate.get(date)?.reviews ?? 0,
      );
      expect(counts.reduce((sum, count) => sum + count)).toBe(5);
    });
  });

  test("keeps the day's reviews on today after a change back", () => {
    assertForEveryChange(({ reviews, now, timeZone }) => {
      const log = [...reviews, makeReview({ now, timeZone })];
      const { today, activityByDate } = getCalendar(log, now, reviews[0].timeZone);
      expect(activityByDate.get(today).reviews).toBe(2);
    });
  });

  test("keeps that review in today's activity", () => {
    assertForEveryChange(({ reviews, now, timeZone }) => {
      const { today, activityByDate } = getCalendar(reviews.slice(-1), now, timeZone);
      expect([...activityByDate.keys()]).toEqual([today]);
    });
  });
});

test("no review is ahead of today after a change of 25 hours", () => {
  const times = ["2026-02-05T23:50+14:00", "2026-02-06T00:10+14:00"].map(Date.parse);
  const reviews = times.map((now) => makeReview({ now, timeZone: "Pacific/Kiritimati" }));
  const { activityByDate } = getCalendar(reviews, times[1], "Pacific/Pago_Pago");
  expect([...activityByDate.keys()]).toEqual(["2026-02-04"]);
});
