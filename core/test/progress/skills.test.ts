import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { foldReviews } from "../../src/progress/index.ts";
import { canReadWord } from "../../src/stats/index.ts";
import { foldItem, getTimeAfter, makeReview, START_TIME } from "./fixtures.ts";

const WORD_ID = "木:き";
const LESSON = makeReview();
const TRACE = makeWriting(0.001);

function makeWriting(dayCount, overrides = {}) {
  return makeReview({ kind: "writing", now: getTimeAfter(dayCount), ...overrides });
}

function makeWordReview(kind, dayCount, result = "pass") {
  return makeReview({ kind, result, wordId: WORD_ID, now: getTimeAfter(dayCount) });
}

describe("tracing", () => {
  test("a first pass starts the writing at stability 2", () => {
    expect(foldItem([LESSON, TRACE])).toMatchObject({
      writingPasses: 1,
      writing: { stability: 2, tracedOn: "2026-03-01" },
    });
  });

  test("a later pass does not grow the writing", () => {
    expect(foldItem([LESSON, TRACE, makeWriting(5)]).writing.stability).toBe(2);
  });

  test("a pass does not grade the meaning", () => {
    expect(foldItem([LESSON, makeWriting(5)])).toMatchObject({ stability: 2, reviews: 1 });
  });

  test("a failure starts no writing", () => {
    expect(foldItem([LESSON, makeWriting(1, { result: "fail" })]).writing).toBeNull();
  });

  test("leaves an unseen item unseen", () => {
    expect(foldItem([TRACE]).stage).toBe("unseen");
  });
});

describe("a remembered writing", () => {
  test("grows the writing and the meaning when both are due", () => {
    expect(foldItem([LESSON, TRACE, makeWriting(1, { remembered: true })])).toMatchObject({
      stability: 4.4,
      writing: { stability: 4.4 },
    });
  });

  test("leaves a meaning that is not due as it is", () => {
    const recall = makeReview({ kind: "recall", now: getTimeAfter(1) });
    const writing = makeWriting(1.01, { remembered: true });
    expect(foldItem([LESSON, TRACE, recall, writing])).toMatchObject({
      stability: 4.4,
      reviews: 2,
    });
  });

  test("does not grow a writing that is not due", () => {
    const writings = [1, 1.01].map((dayCount) => makeWriting(dayCount, { remembered: true }));
    expect(foldItem([LESSON, TRACE, ...writings]).writing.stability).toBe(4.4);
  });
});

describe("a writing that was forgotten and then passed", () => {
  const log = [LESSON, TRACE, makeWriting(1, { remembered: false, mistakenForId: "本" })];

  test("lowers the writing and earns the pass", () => {
    expect(foldItem(log)).toMatchObject({
      writingPasses: 2,
      writing: { stability: 0.8, lapses: 1 },
    });
  });

  test("does not lower the meaning", () => {
    expect(foldItem(log)).toMatchObject({ stability: 2, lapses: 0, lastReviewedAt: START_TIME });
  });

  test("needs a recall until it has had one", () => {
    const recall = makeReview({ kind: "recall", now: getTimeAfter(2) });
    expect([foldItem(log).needsRecall, foldItem([...log, recall]).needsRecall]).toEqual([
      true,
      false,
    ]);
  });

  test.each([
    [[3], ["本"]],
    [[3, 9], []],
  ])("after passes from memory on days %j lists the look-alikes %j", (dayCounts, expected) => {
    const passes = dayCounts.map((dayCount) => makeWriting(dayCount, { remembered: true }));
    expect(foldItem([...log, ...passes]).mistakenForIds).toEqual(expected);
  });
});

describe("a word", () => {
  test("never changes its kanji's state", () => {
    const reviews = [makeWordReview("word-lesson", 1), makeWordReview("word-recall", 3, "fail")];
    expect(foldItem([LESSON, ...reviews])).toEqual(foldItem([LESSON]));
  });

  test.each([
    [[], false],
    [["pass"], true],
    [["pass", "fail"], false],
    [["fail", "pass"], true],
  ])("after the results %j, has canReadWord = %s", (results, expected) => {
    const recalls = results.map((result, index) =>
      makeWordReview("word-recall", (index + 1) / 1000, result),
    );
    const { wordStates } = foldReviews([makeWordReview("word-lesson", 0), ...recalls]);
    expect(canReadWord(wordStates.get(WORD_ID))).toBe(expected);
  });

  test.each([
    ["pass", 5],
    ["fail", 1],
  ])("earns a recall card's XP for a %s", (result, expectedXp) => {
    expect(makeWordReview("word-recall", 1, result).xp).toBe(expectedXp);
  });
});

test("the same answers give the three skills the same stability", () => {
  const answersArbitrary = fc.uniqueArray(
    fc.record({ dayCount: fc.integer({ min: 1, max: 400 }), isPassed: fc.boolean() }),
    { selector: ({ dayCount }) => dayCount },
  );
  fc.assert(
    fc.property(answersArbitrary, (answers) => {
      const reviews = answers.flatMap(({ dayCount, isPassed }) => {
        const result = isPassed ? "pass" : "fail";
        return [
          makeReview({ kind: "recall", result, now: getTimeAfter(dayCount) }),
          makeWriting(dayCount, { kanjiId: "林", result, remembered: isPassed }),
          makeWordReview("word-recall", dayCount, result),
        ];
      });
      const firstReviews = [
        LESSON,
        makeWriting(0, { kanjiId: "林" }),
        makeWordReview("word-lesson", 0),
      ];
      const { itemStates, wordStates } = foldReviews([...firstReviews, ...reviews]);

      const expectedStability = itemStates.get("木").stability;
      expect(itemStates.get("林").writing.stability).toBe(expectedStability);
      expect(wordStates.get(WORD_ID).stability).toBe(expectedStability);
    }),
    { seed: 1 },
  );
});
