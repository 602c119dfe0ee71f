import { describe, expect, test } from "vitest";

import { applyReviews, foldReviews, getRecallProbability } from "../../src/progress/index.ts";
import { foldItem, getTimeAfter, makeReview, START_TIME } from "./fixtures.ts";

function makeRecall(result, dayCount) {
  return makeReview({ kind: "recall", result, now: getTimeAfter(dayCount) });
}

function gradeFromStability(stability, review) {
  const progress = foldReviews([makeReview()]);
  progress.itemStates.get("木").stability = stability;
  return applyReviews(progress, [review]).itemStates.get("木");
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

describe("unmark", () => {
  const mark = makeReview({ kind: "known", now: getTimeAfter(1) });
  const unmark = makeReview({ kind: "unmark", now: getTimeAfter(40) });

  test("returns an item that had no lesson to unseen", () => {
    expect(foldItem([mark, unmark])).toMatchObject({ stage: "unseen", learnedOn: null });
  });

  test("restores the state before the mark, whatever followed it", () => {
    const lesson = makeReview();
    expect(foldItem([lesson, mark, makeRecall("fail", 30), unmark])).toEqual({
      ...foldItem([lesson]),
      lastOrder: unmark.order,
    });
  });

  test("leaves an item that was never marked as it is", () => {
    expect(foldItem([makeReview(), unmark]).stability).toBe(2);
  });

  test("reverts only the later of two marks with a lapse between them", () => {
    const secondMark = makeReview({ kind: "known", now: getTimeAfter(31) });
    expect(foldItem([mark, makeRecall("fail", 30), secondMark, unmark]).stage).toBe("learning");
  });

  test("reverts the marks of two devices at once", () => {
    const secondMark = makeReview({ kind: "known", now: getTimeAfter(2) });
    expect(foldItem([mark, secondMark, unmark]).stage).toBe("unseen");
  });

  test("adds no review count", () => {
    expect(foldReviews([mark, unmark]).totals.reviews).toBe(0);
  });
});

describe("a kind from a later release", () => {
  const review = { ...makeReview({ now: getTimeAfter(1) }), kind: "listening", xp: 3 };

  test("changes no item state", () => {
    const lesson = makeReview();
    expect(foldItem([lesson, review])).toEqual(foldItem([lesson]));
  });

  test("counts in the totals", () => {
    expect(foldReviews([review]).totals).toEqual({ reviews: 1, xp: 3, durationMs: 4000 });
  });
});

describe("getRecallProbability", () => {
  test("is exp(−Δt / stability)", () => {
    const state = foldItem([makeReview()]);
    expect(getRecallProbability(state, getTimeAfter(3))).toBeCloseTo(0.22313, 5);
  });
});
