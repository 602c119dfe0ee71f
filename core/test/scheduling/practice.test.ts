import { describe, expect, test } from "vitest";

import {
  buildPracticeSession,
  buildSetPracticeSession,
  buildWordRound,
  listPracticeSkills,
} from "../../src/scheduling/index.ts";
import {
  getCardIds,
  makeOptions,
  makeState,
  makeWriting,
  SMALL_CATALOGUE,
  TODAY,
} from "./fixtures.ts";

const WORDS = ["一", "木", "一本", "休", "林"].map((id) => ({ id, text: id, kanjiIds: [...id] }));
const LEARNED_STATES = [..."一木本林"].map((id) => makeState(id, 2, 1));

/** `elapsedDaysByWord` lists the studied words, each at stability 2. */
function makeWordOptions(elapsedDaysByWord = {}, overrides = {}) {
  const wordStates = new Map(
    Object.entries(elapsedDaysByWord).map(([id, days]) => [id, makeState(id, 2, days)]),
  );
  return makeOptions(SMALL_CATALOGUE, LEARNED_STATES, { words: WORDS, wordStates, ...overrides });
}

function formatCards(cards) {
  return cards.map(({ kind, wordId }) => `${kind} ${wordId}`);
}

describe("a word round", () => {
  test("asks due words, shows new ones, and asks those at the end", () => {
    expect(formatCards(buildWordRound(makeWordOptions({ 木: 1 })))).toEqual([
      "word-recall 木",
      "word-lesson 一",
      "word-lesson 一本",
      "word-recall 一",
      "word-recall 一本",
    ]);
  });

  test("leaves out words that are not due, or have an unlearned or a locked kanji", () => {
    expect(buildWordRound(makeWordOptions({ 一: 0, 木: 0, 一本: 0, 林: 9 }))).toEqual([]);
  });

  test("starts with the compounds of the kanji that were taught today", () => {
    const options = makeWordOptions();
    for (const id of "木本") options.itemStates.set(id, makeState(id, 2, 0, { learnedOn: TODAY }));
    expect(buildWordRound(options)[0].wordId).toBe("一本");
  });

  test("starts with the more useful of two readings", () => {
    const words = ["いちにち", "ついたち"].map((id) => ({ id, text: "一日", kanjiIds: ["一"] }));
    const options = makeWordOptions({}, { words });
    options.itemStates.set("一", makeState("一", 2, 0, { learnedOn: TODAY }));
    expect(buildWordRound(options)[0].wordId).toBe("いちにち");
  });

  test("has no new word while ten are due", () => {
    const dueWords = Array.from({ length: 12 }, (_, index) => ({
      id: `due-${index}`,
      kanjiIds: ["木"],
    }));
    const options = makeWordOptions(Object.fromEntries(dueWords.map(({ id }) => [id, 1])), {
      words: [...WORDS, ...dueWords],
    });
    expect(buildWordRound(options).map(({ kind }) => kind)).toEqual(Array(10).fill("word-recall"));
  });
});

describe("a practice session", () => {
  test("of meanings holds the weakest items and no lesson", () => {
    const states = [makeState("一", 2, 1), makeState("木", 2, 9), makeState("本", 2, 5)];
    const cards = buildPracticeSession(
      "meaning",
      makeOptions(SMALL_CATALOGUE, states, { dailySize: 2 }),
    );
    expect(new Set(getCardIds(cards))).toEqual(new Set("木本"));
  });

  test("of writing holds traced kanji from memory, weakest first", () => {
    const states = [
      makeState("一", 2, 1, { writing: makeWriting(2, 1) }),
      makeState("亻", 2, 1, { writing: makeWriting(2, 9) }),
      makeState("木", 2, 1, { writing: makeWriting(2, 5) }),
      makeState("本", 2, 1),
    ];
    expect(buildPracticeSession("writing", makeOptions(SMALL_CATALOGUE, states))).toMatchObject([
      { kanjiId: "木", hasGuide: false },
      { kanjiId: "一", hasGuide: false },
    ]);
  });

  test("of writing asks a failed writing's meaning first, and its writing last", () => {
    const states = [
      makeState("木", 2, 1, { writing: makeWriting(0.8, 1), needsRecall: true }),
      makeState("一", 2, 1, { writing: makeWriting(2, 1) }),
    ];
    expect(buildPracticeSession("writing", makeOptions(SMALL_CATALOGUE, states))).toMatchObject([
      { kanjiId: "木", kind: "recall", role: "check" },
      { kanjiId: "一", kind: "writing" },
      { kanjiId: "木", kind: "writing" },
    ]);
  });

  test("of words holds the weakest studied words and no new one", () => {
    const options = makeWordOptions({ 一: 1, 木: 5 }, { dailySize: 1 });
    expect(formatCards(buildPracticeSession("reading", options))).toEqual(["word-recall 木"]);
  });

  test("is offered only for the skills that have a card", () => {
    expect(listPracticeSkills(makeWordOptions({ 木: 0 }))).toEqual(["meaning", "reading"]);
  });
});

describe("practice of a set", () => {
  test("holds only its learned, unlocked items", () => {
    expect(
      getCardIds(buildSetPracticeSession("meaning", [..."木休林"], makeWordOptions())),
    ).toEqual(["木"]);
  });

  test("traces a kanji that has never been written", () => {
    expect(buildSetPracticeSession("writing", ["木"], makeWordOptions())).toMatchObject([
      { hasGuide: true },
    ]);
  });

  test.each(["meaning", "writing", "reading"])(
    "in %s takes the least recently reviewed item when none is due",
    (skill) => {
      const states = [
        makeState("一", 21, 2, { lastOrder: 2, writing: makeWriting(21, 2) }),
        makeState("木", 21, 1, { lastOrder: 1, writing: makeWriting(21, 1) }),
      ];
      const options = makeOptions(SMALL_CATALOGUE, states, { words: WORDS, dailySize: 1 });
      const cards = buildSetPracticeSession(skill, [..."一木"], {
        ...options,
        wordStates: options.itemStates,
      });
      expect(getCardIds(cards)).toEqual(["木"]);
    },
  );

  test.each([
    [5, "木"],
    [1, "一"],
  ])("in writing, %i days after tricky 木 was written, starts with %s", (elapsedDays, expected) => {
    const states = [
      makeState("一", 2, 1, { writing: makeWriting(2, 9) }),
      makeState("木", 2, 1, { writing: makeWriting(21, elapsedDays), mistakenForIds: ["本"] }),
    ];
    const options = makeOptions(SMALL_CATALOGUE, states, { dailySize: 1 });
    expect(getCardIds(buildSetPracticeSession("writing", [..."一木"], options))).toEqual([
      expected,
    ]);
  });

  test("teaches the open words of its kanji", () => {
    expect(formatCards(buildSetPracticeSession("reading", ["本"], makeWordOptions()))).toEqual([
      "word-lesson 一本",
      "word-recall 一本",
    ]);
  });
});
