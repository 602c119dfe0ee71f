import { describe, expect, test } from "vitest";

import { buildSession } from "../../src/scheduling/index.ts";
import {
  getCardIds,
  makeOptionsFromProbabilities,
  makeWriting,
  repeatValue,
  TODAY,
} from "./fixtures.ts";

const WEAK_WRITING = makeWriting(4.4, 10, { consecutivePasses: 1 });

/** Builds a session over 20 due items. `changes` maps an item's index to fields of its state. */
function buildCards(changes, overrides = {}) {
  const options = makeOptionsFromProbabilities(repeatValue(0.5, 20), 20, {
    writingEnabled: true,
    ...overrides,
  });
  for (const [index, { isRadical = false, ...fields }] of Object.entries(changes)) {
    Object.assign(options.itemStates.get(`learned-${index}`), fields);
    Object.assign(options.catalogue.itemsById.get(`learned-${index}`), { isRadical });
  }
  return buildSession("standard", options);
}

function buildWritingCards(changes, overrides?) {
  return buildCards(changes, overrides).filter(({ kind }) => kind === "writing");
}

describe("the guide", () => {
  test("is shown on an item's first writing card", () => {
    expect(buildWritingCards({})).toMatchObject([{ kanjiId: "learned-0", hasGuide: true }]);
  });

  test("is hidden after a trace on an earlier day", () => {
    expect(buildWritingCards({ 7: { writing: makeWriting(2, 1) } })).toMatchObject([
      { kanjiId: "learned-7", hasGuide: false },
    ]);
  });

  test("is shown on every card with guideAlwaysShown", () => {
    const cards = buildWritingCards(repeatValue({ writing: WEAK_WRITING }, 20), {
      guideAlwaysShown: true,
    });
    expect(cards.map(({ hasGuide }) => hasGuide)).toEqual([true, true, true]);
  });
});

describe("writing slots", () => {
  test("skip a kanji that was traced today", () => {
    const cards = buildWritingCards({ 0: { writing: makeWriting(2, 0.4, { tracedOn: TODAY }) } });
    expect(getCardIds(cards)).toEqual(["learned-1"]);
  });

  test("skip a part that has been traced", () => {
    const cards = buildWritingCards({ 0: { isRadical: true, writing: makeWriting(2, 1) } });
    expect(getCardIds(cards)).toEqual(["learned-1"]);
  });

  test("admit one new kanji after the weak writings", () => {
    expect(getCardIds(buildWritingCards({ 5: { writing: WEAK_WRITING } }))).toEqual([
      "learned-5",
      "learned-0",
    ]);
  });

  test("admit no new kanji while weak writings fill them", () => {
    const fields = { writing: WEAK_WRITING };
    const cards = buildWritingCards({ 5: fields, 6: fields, 7: fields });
    expect(getCardIds(cards)).toEqual(["learned-5", "learned-6", "learned-7"]);
  });

  test("give a failed writing its recall card first", () => {
    const cards = buildCards({ 5: { writing: WEAK_WRITING, needsRecall: true } });
    expect(getCardIds(cards, "recall")).toContain("learned-5");
  });

  test("ask for a meaning that has become far weaker than all others", () => {
    const cards = buildCards({ 5: { writing: WEAK_WRITING, stability: 0.5, lapses: 1 } });
    expect(getCardIds(cards, "recall")).toContain("learned-5");
  });

  test("are one of three due items", () => {
    const options = makeOptionsFromProbabilities([0.5, 0.5, 0.5], 20, { writingEnabled: true });
    expect(getCardIds(buildSession("standard", options), "writing")).toHaveLength(1);
  });
});
