import { describe, expect, test } from "vitest";

import {
  getKanjiStatus,
  getSetProgress,
  getTrickyReason,
  listSetItems,
} from "../../src/sets/index.ts";
import { foldItem, getTimeAfter, makeReview } from "../progress/fixtures.ts";
import { makeOptions, makeState, makeWriting, SMALL_CATALOGUE } from "../scheduling/fixtures.ts";

function listIds(source, states = []) {
  const lists = new Map([["saved", { kanji: "体𠮟鬱一体" }]]);
  const items = listSetItems(source, makeOptions(SMALL_CATALOGUE, states, { lists }));
  return items.map(({ id }) => id).join("");
}

describe("listSetItems", () => {
  test("a list keeps its order, without repeats or unknown characters", () => {
    expect(listIds({ type: "list", listId: "saved" })).toBe("体𠮟一");
  });

  test("a deleted list is empty", () => {
    expect(listIds({ type: "list", listId: "deleted" })).toBe("");
  });

  test("the tricky set leaves out locked items", () => {
    const states = ["木", "林"].map((id) => makeState(id, 1, 0, { lapses: 5 }));
    expect(listIds({ type: "tricky" }, states)).toBe("木");
  });

  test("the marked set leaves out items that are known by study", () => {
    const states = [foldItem([makeReview({ kind: "known" })]), makeState("一", 30, 0)];
    expect(listIds({ type: "marked" }, states)).toBe("木");
  });
});

describe("getTrickyReason", () => {
  function foldRecalls(results) {
    const recalls = results.map((result, index) =>
      makeReview({ kind: "recall", result, now: getTimeAfter(10 * (index + 1)) }),
    );
    return foldItem([makeReview(), ...recalls]);
  }

  test.each([
    ["fail fail", null],
    ["fail pass fail fail", "meaning"],
    ["fail fail fail pass pass", "meaning"],
    ["fail fail fail pass pass pass", null],
    ["fail fail fail pass pass pass fail", "meaning"],
  ])("recalls of %s give %s", (results, reason) => {
    expect(getTrickyReason(foldRecalls(results.split(" ")))).toBe(reason);
  });

  test.each([
    [{ mistakenForIds: ["本"] }, "look-alike"],
    [{ writing: makeWriting(1, 0, { lapses: 3 }) }, "writing"],
    [{ lapses: 3, consecutivePasses: 0 }, "meaning"],
    [{ lapses: 3, consecutivePasses: 1 }, null],
  ])("%j gives %s", (overrides, reason) => {
    expect(getTrickyReason(makeState("木", 30, 0, overrides))).toBe(reason);
  });

  test("time alone makes nothing tricky", () => {
    expect(getTrickyReason(makeState("木", 2, 400))).toBeNull();
  });
});

describe("status", () => {
  const states = [makeState("一", 30, 0), makeState("木", 2, 0), makeState("林", 30, 0)];
  const scope = makeOptions(SMALL_CATALOGUE, states);
  const items = [..."一木本林"].map((id) => SMALL_CATALOGUE.itemsById.get(id));

  test("a lock hides the stage", () => {
    expect(items.map((item) => getKanjiStatus(item, scope))).toEqual([
      "known",
      "learning",
      "unseen",
      "locked",
    ]);
  });

  test("progress counts known items apart from learned ones", () => {
    expect(getSetProgress(items, scope.itemStates)).toEqual({
      kanjiCount: 4,
      learnedCount: 3,
      knownCount: 2,
    });
  });
});
