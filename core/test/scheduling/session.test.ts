import { describe, expect, test } from "vitest";

import { applyReviews, foldReviews, MS_PER_DAY } from "../../src/progress/index.ts";
import { buildSession, countSessionsUntilPick } from "../../src/scheduling/index.ts";
import { makeReview } from "../progress/fixtures.ts";
import {
  getCardIds,
  makeOptions,
  makeOptionsFromProbabilities,
  makeState,
  NOW,
  repeatValue,
  SMALL_CATALOGUE,
} from "./fixtures.ts";

/** Abbreviates each card to the first letter of its kind. */
function formatKinds(cards) {
  return cards.map(({ kind }) => kind[0]).join("");
}

function getRecallIdsAt(now, { itemStates }) {
  const options = makeOptionsFromProbabilities([], 30, { itemStates, now });
  return getCardIds(buildSession("standard", options), "recall");
}

describe("a standard session", () => {
  test("teaches dependants of its own lessons, in path order", () => {
    const cards = buildSession("standard", makeOptions(SMALL_CATALOGUE));
    expect(getCardIds(cards, "lesson")).toEqual([..."一亻木本休体"]);
  });

  test("gives floor(0.6 × dailySize) slots to due items at every size", () => {
    for (let dailySize = 5; dailySize <= 50; dailySize++) {
      const options = makeOptionsFromProbabilities(repeatValue(0.5, 50), 50, { dailySize });
      const recallIds = getCardIds(buildSession("standard", options), "recall");
      expect(recallIds).toHaveLength(Math.floor((dailySize * 3) / 5));
    }
  });

  test("reviews only due items while lessons remain", () => {
    const cards = buildSession("standard", makeOptionsFromProbabilities([0.84, 0.86, 1], 20));
    expect(getCardIds(cards, "recall")).toEqual(["learned-0"]);
  });

  test("spreads lessons among the reviews", () => {
    const cards = buildSession("standard", makeOptionsFromProbabilities(repeatValue(0.5, 20), 20));
    expect(formatKinds(cards)).toBe("rlrlrrlrlrrlrlr");
  });

  test("takes every due item before any other when lessons run out", () => {
    const probabilities = [...repeatValue(0.84, 13), ...repeatValue(0.86, 50)];
    const cards = buildSession("standard", makeOptionsFromProbabilities(probabilities, 1));
    const dueIds = Array.from({ length: 13 }, (_, index) => `learned-${index}`);
    expect(getCardIds(cards)).toEqual(expect.arrayContaining([...dueIds, "unseen-0"]));
  });

  test("ignores states whose ids the catalogue lacks", () => {
    const cards = buildSession("standard", makeOptions(SMALL_CATALOGUE, [makeState("龘", 2, 9)]));
    expect(formatKinds(cards)).toBe("llllll");
  });

  test("reviews an evening's lesson the next morning", () => {
    const progress = foldReviews([makeReview({ kanjiId: "unseen-0", now: NOW })]);
    expect(getRecallIdsAt(NOW + MS_PER_DAY / 3, progress)).toEqual(["unseen-0"]);
  });
});

describe("an item learned while the clock was ten years ahead", () => {
  const kanjiId = "unseen-0";
  const progress = foldReviews([makeReview({ kanjiId, now: NOW + 3650 * MS_PER_DAY })]);

  test("is reviewed once the clock is corrected", () => {
    expect(getRecallIdsAt(NOW, progress)).toEqual([kanjiId]);
  });

  test("leaves sessions after a pass", () => {
    const pass = makeReview({ kanjiId, kind: "recall", now: NOW }, progress);
    expect(getRecallIdsAt(NOW, applyReviews(progress, [pass]))).toEqual([]);
  });
});

describe("a strengthen session", () => {
  test.each([
    { weakCount: 11, unseenCount: 20, expectedLessonCount: 4 },
    { weakCount: 40, unseenCount: 20, expectedLessonCount: 1 },
    { weakCount: 11, unseenCount: 0, expectedLessonCount: 0 },
  ])(
    "with $weakCount weak and $unseenCount unseen items has $expectedLessonCount lessons",
    ({ weakCount, unseenCount, expectedLessonCount }) => {
      const probabilities = [...repeatValue(0.1, weakCount), ...repeatValue(0.5, 20)];
      const cards = buildSession(
        "strengthen",
        makeOptionsFromProbabilities(probabilities, unseenCount),
      );
      expect(getCardIds(cards, "lesson")).toHaveLength(expectedLessonCount);
      expect(cards).toHaveLength(15);
    },
  );
});

describe("print type", () => {
  function listPrintFlags(stability) {
    const options = makeOptionsFromProbabilities(repeatValue(0.01, 15), 0);
    options.itemStates.forEach((state) => Object.assign(state, { stability }));
    return new Set(buildSession("standard", options).map(({ isPrinted }) => isPrinted));
  }

  test("is used for some older kanji", () => {
    expect(listPrintFlags(10)).toEqual(new Set([true, false]));
  });

  test("is never used for recent kanji", () => {
    expect(listPrintFlags(4.4)).toEqual(new Set([false]));
  });
});

function getLessonIds(states, choices = {}) {
  const cards = buildSession("standard", makeOptions(SMALL_CATALOGUE, states, choices));
  return getCardIds(cards, "lesson").join("");
}

describe("picked items", () => {
  const EIGHT_IDS = Array.from({ length: 8 }, (_, index) => `unseen-${19 - index}`);

  test("come ahead of the path, after their missing parts", () => {
    expect(getLessonIds([], { pickedIds: ["体"] })).toBe("亻木一本体休");
  });

  test("do not repeat a learned part", () => {
    expect(getLessonIds([makeState("亻", 2, 0)], { pickedIds: ["休"] })).toBe("木休一本体");
  });

  test("are ignored when locked or absent from the catalogue", () => {
    expect(getLessonIds([], { pickedIds: ["林", "龘"] })).toBe("一亻木本休体");
  });

  test.each(["standard", "strengthen"])("take review slots in a %s session", (mode) => {
    const options = makeOptionsFromProbabilities(repeatValue(0.1, 40), 20, {
      pickedIds: EIGHT_IDS,
    });
    expect(getCardIds(buildSession(mode, options), "lesson")).toEqual(EIGHT_IDS);
  });

  test("of a queued set take no review slot", () => {
    const options = makeOptionsFromProbabilities(repeatValue(0.1, 40), 20, {
      queuedIds: EIGHT_IDS,
    });
    expect(getCardIds(buildSession("standard", options), "lesson")).toEqual(EIGHT_IDS.slice(0, 6));
  });

  test.each([
    ["体", 1],
    ["休", 2],
  ])("teach %s in session %i of five items", (kanjiId, expected) => {
    const options = makeOptions(SMALL_CATALOGUE, [], { pickedIds: ["体", "休"], dailySize: 5 });
    expect(countSessionsUntilPick(kanjiId, options)).toBe(expected);
  });
});

describe("the unlearned parts of a marked kanji", () => {
  const makeMarkedState = (id) => makeState(id, 21, 0, { stateBeforeMark: {} });

  test("wait until just before a lesson needs them", () => {
    expect(getLessonIds([makeMarkedState("休")])).toBe("一木本亻体");
  });

  test("come last when no lesson needs them", () => {
    expect(getLessonIds([makeMarkedState("本")])).toBe("亻木休体一");
  });
});
