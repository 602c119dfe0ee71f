import { expect, test } from "vitest";

import {
  foldReviews,
  getCatalogueIndex,
  getCurrentLevelProgress,
  getLevelProgress,
} from "../../src/index.ts";
import { getTimeAfter, makeReview } from "../progress/fixtures.ts";

function getLevels(reviews) {
  return getLevelProgress(getCatalogueIndex(), foldReviews(reviews).itemStates);
}

test("a learned kanji counts for its level, and a part or an unknown id for none", () => {
  const levels = getLevels(["木", "亻", "gone"].map((kanjiId) => makeReview({ kanjiId })));
  expect(levels.map(({ learnedCount }) => learnedCount)).toEqual([1, 0, 0, 0, 0]);
});

test("the recall rate counts recall cards alone", () => {
  const recalls = ["pass", "fail", "pass", "pass"].map((result, index) =>
    makeReview({ kind: "recall", result, now: getTimeAfter(10 * (index + 1)) }),
  );
  const levels = getLevels([makeReview(), makeReview({ kind: "writing" }), ...recalls]);
  expect(levels.map(({ recallRate }) => recallRate)).toEqual([0.75, null, null, null, null]);
});

test.each([
  { learnedLevels: [], currentLevel: 5 },
  { learnedLevels: [5, 3], currentLevel: 4 },
  { learnedLevels: [5, 4, 3, 2, 1], currentLevel: undefined },
])("after $learnedLevels the current level is $currentLevel", ({ learnedLevels, currentLevel }) => {
  const catalogue = getCatalogueIndex();
  const learnedItems = catalogue.items.filter((item) => learnedLevels.includes(item.jlptLevel));
  const { itemStates } = foldReviews(learnedItems.map(({ id }) => makeReview({ kanjiId: id })));
  expect(getCurrentLevelProgress(catalogue, itemStates)?.level).toBe(currentLevel);
});
