import { describe, expect, test } from "vitest";

import { reviewSchema } from "../../src/contract/reviews.ts";
import { foldReviews } from "../../src/progress/index.ts";
import { getTimeAfter, makeReview, START_TIME } from "./fixtures.ts";

describe("createReview", () => {
  test.each([
    ["lesson", "pass", 10],
    ["recall", "pass", 5],
    ["recall", "fail", 1],
    ["writing", "pass", 8],
    ["writing", "fail", 0],
    ["known", "pass", 0],
  ])("gives a %s %s %i XP", (kind, result, expectedXp) => {
    expect(makeReview({ kind, result }).xp).toBe(expectedXp);
  });

  test.each([
    ["recall", 3_600_000, 60_000],
    ["lesson", 3_600_000, 180_000],
    ["recall", -5, 0],
  ])("limits a %s of %i ms to %i ms", (kind, durationMs, expectedMs) => {
    expect(makeReview({ kind, durationMs }).durationMs).toBe(expectedMs);
  });

  test("satisfies the API schema when durationMs is fractional", () => {
    expect(reviewSchema.safeParse(makeReview({ durationMs: 1234.5 })).error).toBeUndefined();
  });

  test("sorts after the item's last review when the clock is set back", () => {
    const progress = foldReviews([makeReview()]);
    expect(makeReview({ now: getTimeAfter(-30) }, progress).order).toBe(START_TIME + 1);
  });
});
