import { describe, expect, test } from "vitest";

import { applyReviews, foldReviews, MS_PER_DAY } from "../../src/progress/index.ts";
import { createSeededRandom } from "../../src/random.ts";
import { buildPracticeRound, buildSession } from "../../src/scheduling/index.ts";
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

describe("writing cards", () => {
  const settings = { writingEnabled: true };

  test("take 20% of the slots from the review slots", () => {
    const options = makeOptionsFromProbabilities(repeatValue(0.5, 20), 20, settings);
    const cards = buildSession("standard", options);
    expect(getCardIds(cards, "writing")).toHaveLength(3);
    expect(getCardIds(cards, "recall")).toHaveLength(6);
  });

  test("are absent when there are no review slots", () => {
    const cards = buildSession("standard", makeOptionsFromProbabilities([], 20, settings));
    expect(getCardIds(cards, "lesson")).toHaveLength(15);
  });

  test("go to the least-written items", () => {
    const states = [..."一亻木本休"].map((id) =>
      makeState(id, 2, 5, { writingPasses: id === "木" ? 1 : 2 }),
    );
    const cards = buildSession("strengthen", makeOptions(SMALL_CATALOGUE, states, settings));
    expect(getCardIds(cards, "writing")).toEqual(["木"]);
  });

  test("leave the weakest item its recall card, even if it is the least written", () => {
    const states = [..."一亻本休"].map((id) => makeState(id, 2, 5, { writingPasses: 2 }));
    const options = makeOptions(SMALL_CATALOGUE, [...states, makeState("木", 2, 30)], settings);
    expect(getCardIds(buildSession("strengthen", options), "recall")).toContain("木");
  });

  test("go to the best-remembered of equally written items", () => {
    const options = makeOptionsFromProbabilities([0.1, 0.2, 0.7, 0.3, 0.4], 0, settings);
    expect(getCardIds(buildSession("strengthen", options), "writing")).toEqual(["learned-2"]);
  });
});

describe("priority items", () => {
  function getLessonIds(priorityIds, states = []) {
    const cards = buildSession("standard", makeOptions(SMALL_CATALOGUE, states, { priorityIds }));
    return getCardIds(cards, "lesson").join("");
  }

  test("come ahead of the path, after their missing parts", () => {
    expect(getLessonIds(["体"])).toBe("亻木一本体休");
  });

  test("do not repeat a learned part", () => {
    expect(getLessonIds(["休"], [makeState("亻", 2, 0)])).toBe("木休一本体");
  });

  test("are ignored when locked or absent from the catalogue", () => {
    expect(getLessonIds(["林", "龘"])).toBe("一亻木本休体");
  });
});

describe("buildPracticeRound", () => {
  test.each([
    [true, "rrww"],
    [false, "rr"],
  ])("with writingEnabled %s has the cards %s", (writingEnabled, expected) => {
    const random = createSeededRandom(1);
    expect(formatKinds(buildPracticeRound(["木", "本"], { writingEnabled, random }))).toBe(
      expected,
    );
  });
});
