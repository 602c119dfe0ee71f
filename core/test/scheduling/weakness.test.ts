import { expect, test } from "vitest";

import { foldReviews, MS_PER_DAY } from "../../src/progress/index.ts";
import { getWeakness } from "../../src/scheduling/weakness.ts";
import { makeReview } from "../progress/fixtures.ts";
import { makeState, NOW } from "./fixtures.ts";

test.each([
  ["a lesson alone", 2, 0, 1],
  ["one pass", 4.4, 0, 1 / 2],
  ["two passes", 9.68, 0, 1 / 3],
  ["a lapse", 9.68, 1, 1],
])("after %s and Δt equal to the stability %d, with %i lapses, weakness is %d", (...row) => {
  const [, stability, lapses, expected] = row;
  expect(getWeakness(makeState("木", stability, stability, { lapses }), NOW)).toBeCloseTo(expected);
});

test("a practice pass does not lower the weakness", () => {
  const lesson = makeReview({ kanjiId: "木", now: NOW });
  const practice = makeReview({ kanjiId: "木", kind: "recall", now: NOW + 1000 });
  const state = foldReviews([lesson, practice]).itemStates.get("木");
  expect(getWeakness(state, NOW + 2 * MS_PER_DAY)).toBe(1);
});
