import { describe, expect, test } from "vitest";

import { checkMainReadings } from "../../content/checks/main-readings.ts";
import { checkSoundParts } from "../../content/checks/sound-parts.ts";
import { checkWordEntries, checkWordReadings, checkWordRows } from "../../content/checks/words.ts";
import { compileWords } from "../../content/words/compile-words.ts";
import { collectErrors, createItem, indexItems } from "./fixtures.ts";
import { createWordContent, WORD_FILE } from "./word-fixtures.ts";

describe("checkWordRows", () => {
  const definitions = indexItems(
    createItem("日", "day"),
    createItem("亻", "person", "", { isRadical: true }),
  );
  const VALID_ROW = ["ひ", "日|ひ|day|1"];

  test.each([
    [{}, "日: missing row"],
    [{ 日: VALID_ROW, 亻: VALID_ROW }, "亻: is not a jōyō kanji; remove this row"],
    [{ 日: ["ひ", ""] }, "日: has 0 words; expected 1 to 6"],
    [{ 日: ["ひ", "a;b;c;d;e;f;g"] }, "日: has 7 words; expected 1 to 6"],
    [{ 日: ["ひ", "日|ひ|day|1; 日|ひ"] }, "日: repeats a word"],
  ])("refuses %j", (rows, expected) => {
    const errors = collectErrors(checkWordRows, createWordContent(rows).vocabulary, definitions);
    expect(errors).toEqual([`${WORD_FILE}: ${expected}`]);
  });
});

describe("checkWordEntries", () => {
  const checkCell = (words) =>
    collectErrors(
      checkWordEntries,
      createWordContent({ 本: ["ホン", "日本|にほん|Japan|1"], 日: ["ひ", words] }).vocabulary,
    );

  test("accepts a word that another row glosses, with stray spaces", () => {
    expect(checkCell("日本 | にほん ; 日 | ひ | day | 1;")).toEqual([]);
  });

  test.each([
    ["日|hi|day|1", "must be like"],
    ["日|ひ|day", "must be like"],
    ["日|ひ|day|6", "must be like"],
    ["本|ほん|book|1", "the word 本 does not contain 日"],
    ["日蝕|にっしょく|eclipse|5", "日蝕 must have only jōyō kanji and kana"],
    [`日|ひ|${"x".repeat(33)}|1`, "the gloss of 日 has 33 characters; the maximum is 32"],
    ["日|ひ", "no row gives 日|ひ a gloss and a tier"],
    ["日本|にほん|Japan|1", "日本 is already glossed in the row of 本"],
  ])("refuses %j", (words, expected) => {
    expect(checkCell(words)).toEqual([expect.stringContaining(expected)]);
  });
});

describe("checkWordReadings", () => {
  const TODAY = { text: "今日", reading: "きょう" };

  function checkCell(words, irregularReadings) {
    const content = createWordContent({ 今: ["いま"], 日: ["ひ", words] }, { irregularReadings });
    return collectErrors(checkWordReadings, content, compileWords(content));
  }

  test("refuses a reading that the word's kanji do not give", () => {
    expect(checkCell("今日|きょう|today|1", [])).toEqual([
      expect.stringContaining("日: the kanji of 今日 do not give きょう"),
    ]);
  });

  test("accepts a listed irregular reading", () => {
    expect(checkCell("今日|きょう|today|1", [TODAY])).toEqual([]);
  });

  test("refuses an irregular reading that no word uses", () => {
    expect(checkCell("日|ひ|day|1", [TODAY])).toEqual([
      "content/words/irregular.tsv: 今日: no word reads it as きょう",
    ]);
  });
});

describe("checkMainReadings", () => {
  function checkCell(readings, words = "") {
    const content = createWordContent({ 一: [""], 日: [""], 中: [readings, words] });
    return collectErrors(
      checkMainReadings,
      new Map([["中", content.vocabulary.get("中")]]),
      compileWords(content),
    );
  }

  test("accepts a reading that KANJIDIC lacks when a word has it", () => {
    expect(checkCell("ジュウ", "一日中|いちにちじゅう|all day|2")).toEqual([]);
  });

  test.each([
    ["", "", "has 0 readings; expected 1 to 5"],
    ["ア イ ウ エ オ カ", "", "has 6 readings; expected 1 to 5"],
    ["なか なか-", "", "repeats a reading"],
    ["なか、チュウ", "", '"なか、チュウ" must be like キュウ, やす.む or あま-'],
    ["なが", "", "neither KANJIDIC nor a word of this row has the reading なが"],
    [
      "チュウ なか",
      "中|なか|inside|1; 日中|にっちゅう|daytime|3",
      "the first word must use the first reading, チュウ",
    ],
  ])("refuses %j", (readings, words, expected) => {
    expect(checkCell(readings, words)).toContain(`${WORD_FILE}: 中: ${expected}`);
  });
});

describe("checkSoundParts", () => {
  const definitions = indexItems(
    createItem("晴", "sunny", "日:1-4 青:5-12"),
    createItem("情", "feeling", "忄:1-3 青:4-11"),
    createItem("星", "star", "日:1-4 生:5-9"),
  );

  function checkFamily(reading, kanji) {
    const content = createWordContent(
      { 青: ["セイ"], 晴: ["セイ"], 情: ["ジョウ"], 星: ["セイ"] },
      { soundFamilies: [{ partId: "青", reading, kanjiIds: [...kanji] }] },
    );
    return collectErrors(checkSoundParts, content, definitions);
  }

  test("accepts one kanji that shares the part's own reading", () => {
    expect(checkFamily("セイ", "晴")).toEqual([]);
  });

  test.each([
    ["せい", "晴", 'reading must be one on reading in katakana, not "せい"'],
    ["ジョウ", "情", "ジョウ must be shared by two kanji, counting the part itself"],
    ["セイ", "晴晴", "晴 already has a sound part"],
    ["セイ", "星", "is not a direct part of 星"],
    ["セイ", "情", "セイ is not a main reading of 情"],
  ])("refuses %s for %s", (reading, kanji, expected) => {
    expect(checkFamily(reading, kanji)).toEqual([`content/sound-parts.tsv: 青: ${expected}`]);
  });
});
