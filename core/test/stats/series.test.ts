import fc from "fast-check";
import { expect, test } from "vitest";

import {
  foldReviews,
  getCatalogueIndex,
  getLearnedSeries,
  getSessionTimeSeries,
} from "../../src/index.ts";
import { getTimeAfter, makeReview } from "../progress/fixtures.ts";

const catalogue = getCatalogueIndex();
const kanjiIds = catalogue.items.filter((item) => !item.isRadical).map(({ id }) => id);

function getSeriesOfLessons(dayOffsets, today) {
  const lessons = dayOffsets.map((offset, index) =>
    makeReview({ kanjiId: kanjiIds[index], now: getTimeAfter(offset) }),
  );
  return getLearnedSeries(catalogue, foldReviews(lessons).itemStates, today);
}

test("no lessons give an empty series", () => {
  expect(getSeriesOfLessons([], "2026-03-01")).toEqual([]);
});

test("the learned total carries through days without lessons", () => {
  const series = getSeriesOfLessons([0, 0, 2], "2026-03-04");
  expect(series.map(({ value }) => value)).toEqual([2, 2, 3, 3]);
});

test("any history, future dates included, ends today with the full total in at most 53 points", () => {
  const offsetsArbitrary = fc.array(fc.integer({ min: -2000, max: 30 }), { minLength: 1 });
  fc.assert(
    fc.property(offsetsArbitrary, (offsets) => {
      const series = getSeriesOfLessons(offsets, "2026-03-01");
      expect(series.length).toBeLessThanOrEqual(53);
      expect(series.at(-1)).toMatchObject({ endDate: "2026-03-01", value: offsets.length });
    }),
    { seed: 1 },
  );
});

test("session time is the mean over sessions, without practice or days off", () => {
  const firstSessionId = "0d3c1c52-5f0e-4b53-9d0c-6a1f4b1e7a01";
  const secondSessionId = "7b9e4f10-2c6d-4e8a-8f3b-0c5d9a2e6b02";
  const { days } = foldReviews([
    makeReview({ sessionId: firstSessionId, durationMs: 1000 }),
    makeReview({ sessionId: firstSessionId, durationMs: 3000 }),
    makeReview({ sessionId: secondSessionId, durationMs: 8000 }),
    makeReview({ sessionId: null, durationMs: 9000 }),
  ]);
  expect(getSessionTimeSeries(days, "2026-03-05")).toEqual([
    { startDate: "2026-03-01", endDate: "2026-03-01", value: 6000 },
  ]);
});

test("a session that is resumed on the next day counts once, on its first day", () => {
  const sessionId = "0d3c1c52-5f0e-4b53-9d0c-6a1f4b1e7a01";
  const { days } = foldReviews([
    makeReview({ sessionId, durationMs: 1000 }),
    makeReview({ sessionId, durationMs: 3000, now: getTimeAfter(1) }),
  ]);
  expect(getSessionTimeSeries(days, "2026-03-05")).toEqual([
    { startDate: "2026-03-01", endDate: "2026-03-01", value: 4000 },
  ]);
});
