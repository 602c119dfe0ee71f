import fc from "fast-check";
import { expect, test } from "vitest";

import {
  buildCalendar,
  buildHeatmap,
  foldReviews,
  getDateOfEpochDay,
  getHeatmapStep,
} from "../../src/index.ts";
import { getTimeAfter, makeReview } from "../progress/fixtures.ts";

test.each([
  [0, 0],
  [1, 1],
  [10, 1],
  [11, 2],
  [30, 2],
  [31, 3],
  [60, 3],
  [61, 4],
  [5000, 4],
])("%i reviews have colour step %i", (reviewCount, expectedStep) => {
  expect(getHeatmapStep(reviewCount)).toBe(expectedStep);
});

test("the heatmap spans 52 weeks, from a Monday through today", () => {
  const todayArbitrary = fc.integer({ min: 18_000, max: 30_000 }).map(getDateOfEpochDay);
  fc.assert(
    fc.property(todayArbitrary, (today) => {
      const cells = buildHeatmap({ activityByDate: new Map(), today });
      expect(new Date(cells[0].date).getUTCDay()).toBe(1);
      expect(cells.at(-1).date).toBe(today);
      expect(Math.ceil(cells.length / 7)).toBe(52);
    }),
    { seed: 1 },
  );
});

test("only the day of a review is coloured", () => {
  const { days } = foldReviews([makeReview()]);
  const cells = buildHeatmap(buildCalendar(days, { now: getTimeAfter(3), timeZone: "UTC" }));
  expect(cells.filter(({ step }) => step > 0)).toEqual([{ date: "2026-03-01", step: 1 }]);
});
