import { describe, expect, test } from "vitest";

import { gradeItem } from "../../src/progress/grading.ts";
import { foldReviews, getRecallProbability } from "../../src/progress/index.ts";
import { foldItem, getTimeAfter, makeReview, START_TIME } from "./fixtures.ts";

function makeRecall(result, dayCount) {
  return makeReview({ kind: "recall", result, now: getTimeAfter(dayCount) });
}

function gradeFromStability(stability, review) {
  const state = { ...foldItem([makeReview()]), stability };
  gradeItem(state, review);
  return state;
}

describe("lesson", () => {
  test("moves an unseen item to learning with stability 2", () => {
    expect(foldItem([makeReview()])).toMatchObject({
      stage: "learning",
      stability: 2,
      lastReviewedAt: START_TIME,
      learnedOn: "2026-03-01",
    });
  });

  test("changes no memory state when repeated", () => {
    const lesson = makeReview();
    const repeatedLesson = makeReview({ now: getTimeAfter(5) });
    expect(foldItem([lesson, repeatedLesson])).toEqual({
      ...foldItem([lesson]),
      lastOrder: repeatedLesson.order,
    });
  });
});

describe("recall", () => {
  test("acceptance 3: Forgot takes stability 10 to 4, adds a lapse and earns 1 XP", () => {
    const review = makeRecall("fail", 5);
    expect(gradeFromStability(10, review)).toMatchObject({ stability: 4, lapses: 1 });
    expect(review.xp).toBe(1);
  });

  test.each([
    { stability: 5, result: "pass", expected: { stability: 11, stage: "learning" } },
    { stability: 10, result: "pass", expected: { stability: 22, stage: "known" } },
    { stability: 52.5, result: "fail", expected: { stability: 21, stage: "known" } },
    { stability: 30, result: "fail", expected: { stage: "learning", mastery: 0.2 } },
    { stability: 1, result: "fail", expected: { stability: 0.5 } },
    { stability: 3000, result: "pass", expected: { stability: 3650, mastery: 1 } },
  ])("$result at stability $stability gives $expected", ({ stability, result, expected }) => {
    expect(gradeFromStability(stability, makeRecall(result, 1000))).toMatchObject(expected);
  });

  test("leaves an unseen item unseen", () => {
    expect(foldItem([makeRecall("pass", 0)])).toMatchObject({ stage: "unseen", mastery: 0 });
  });
});

describe("practice recall", () => {
  // At stability 2, p falls below 0.85 after 0.325 days.
  test("a pass changes neither stability nor lastReviewedAt", () => {
    expect(foldItem([makeReview(), makeRecall("pass", 0.32)])).toMatchObject({
      stability: 2,
      lastReviewedAt: START_TIME,
    });
  });

  test("a pass counts in full once p is below 0.85", () => {
    expect(foldItem([makeReview(), makeRecall("pass", 0.33)]).stability).toBe(4.4);
  });

  test("a pass earns XP and counts as a review", () => {
    const { totals } = foldReviews([makeReview(), makeRecall("pass", 0.01)]);
    expect(totals).toMatchObject({ reviews: 2, xp: 15 });
  });

  test("a failure counts in full", () => {
    expect(foldItem([makeReview(), makeRecall("fail", 0.01)])).toMatchObject({
      stability: 0.8,
      lapses: 1,
      lastReviewedAt: getTimeAfter(0.01),
    });
  });
});

describe("writing", () => {
  test.each([
    ["pass", 1],
    ["fail", 0],
  ])("a %s sets writingPasses to %i and changes nothing else", (result, writingPasses) => {
    const lesson = makeReview();
    const writing = makeReview({ kind: "writing", result, now: getTimeAfter(5) });
    expect(foldItem([lesson, writing])).toEqual({
      ...foldItem([lesson]),
      writingPasses,
      lastOrder: writing.order,
    });
  });

  test("leaves an unseen item unseen", () => {
    expect(foldItem([makeReview({ kind: "writing" })]).stage).toBe("unseen");
  });
});

describe("known", () => {
  test("raises stability to 21", () => {
    expect(foldItem([makeReview({ kind: "known" })])).toMatchObject({
      stage: "known",
      stability: 21,
    });
  });

  test("keeps a higher stability", () => {
    const history = [makeReview({ kind: "known" }), makeRecall("pass", 10)];
    const known = makeReview({ kind: "known", now: getTimeAfter(11) });
    expect(foldItem([...history, known]).stability).toBeCloseTo(46.2);
  });

  test("adds no XP, review count or active day", () => {
    const { totals, days } = foldReviews([makeReview({ kind: "known" })]);
    expect(totals).toEqual({ reviews: 0, xp: 0, durationMs: 0 });
    expect(days.size).toBe(0);
  });
});

describe("getRecallProbability", () => {
  test("is exp(−Δt / stability)", () => {
    const state = foldItem([makeReview()]);
    expect(getRecallProbability(state, getTimeAfter(3))).toBeCloseTo(0.22313, 5);
  });
});
