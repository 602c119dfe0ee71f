import { describe, expect, test } from "vitest";
import { toKatakana } from "wanakana";

import { formatWordRomaji, getReadingInWord, loadCatalogue } from "../../src/catalogue/index.ts";

const { items, itemsById, words, wordsById } = await loadCatalogue();

describe("the catalogue's words", () => {
  test("are decoded with every field", () => {
    expect(wordsById.get("学校:がっこう")).toEqual({
      id: "学校:がっこう",
      text: "学校",
      reading: "がっこう",
      gloss: "school",
      segments: [
        { text: "学", reading: "がっ", dictionaryReading: "ガク" },
        { text: "校", reading: "こう", dictionaryReading: "コウ" },
      ],
      kanjiIds: ["学", "校"],
      rank: words.findIndex((word) => word.text === "学校") + 1,
      speechText: "学校",
    });
  });

  test("have segments that join to their text and reading", () => {
    const joinSegments = (word, field) => word.segments.map((segment) => segment[field]).join("");
    expect(
      words.filter(
        (word) =>
          joinSegments(word, "text") !== word.text ||
          toKatakana(joinSegments(word, "reading")) !== toKatakana(word.reading),
      ),
    ).toEqual([]);
  });

  test("give the voice different text for 橋 and 箸", () => {
    expect(["橋:はし", "箸:はし"].map((id) => wordsById.get(id).speechText)).toEqual(["橋", "箸"]);
  });

  test("include 18 that the first fifteen lessons spell", () => {
    const openingIds = items.slice(0, 15).map((item) => item.id);
    const openWords = words.filter((word) => word.kanjiIds.every((id) => openingIds.includes(id)));
    expect(openWords.length).toBeGreaterThanOrEqual(18);
  });

  test.each(["置く", "難しい", "投げる", "守る", "脱ぐ"])("lead with %s for its kanji", (text) => {
    expect(itemsById.get(text[0]).words[0].text).toBe(text);
  });

  test.each(["葉書", "馬鹿", "お目に掛かる", "平仮名", "一昨日", "駄目"])(
    "exclude %s, which is usually written with more kana",
    (text) => {
      expect(words.filter((word) => word.text === text)).toEqual([]);
    },
  );
});

describe("getReadingInWord", () => {
  const getReading = (wordId, kanjiId) =>
    getReadingInWord(wordsById.get(wordId), itemsById.get(kanjiId));

  test("names the sound part when it gives the reading that is used", () => {
    expect(getReading("政治:せいじ", "政").soundPartId).toBe("正");
  });

  test("names no sound part for another reading", () => {
    expect(getReading("晴れる:はれる", "晴").soundPartId).toBeUndefined();
  });

  test("contrasts an on reading with the kanji's other on reading", () => {
    expect(getReading("政治:せいじ", "治")).toMatchObject({
      segment: { dictionaryReading: "ジ" },
      otherReading: { text: "チ" },
    });
  });

  test.each([
    ["出口:でぐち", "出", true],
    ["出口:でぐち", "口", true],
    ["学校:がっこう", "学", true],
    ["学校:がっこう", "校", false],
  ])("in %s, %s has isAltered = %s", (wordId, kanjiId, expected) => {
    expect(getReading(wordId, kanjiId).isAltered).toBe(expected);
  });

  test("returns the whole compound for an irregular reading", () => {
    expect(getReading("今日:きょう", "日").segment).toEqual({ text: "今日", reading: "きょう" });
  });

  test("throws for a kanji that the word lacks", () => {
    expect(() => getReading("今日:きょう", "休")).toThrow(RangeError);
  });
});

test.each([
  ["実は", "じつは", "jitsuwa"],
  ["母", "はは", "haha"],
])("formatWordRomaji reads %s (%s) as %s", (text, reading, expected) => {
  expect(formatWordRomaji({ text, reading })).toBe(expected);
});
