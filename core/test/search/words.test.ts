import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { alignRuby, annotateText, SEARCH_LENGTH_LIMIT } from "../../src/index.ts";
import { deinflect } from "../../src/search/words/deinflect.ts";
import { NUMBER_LIMIT, parseNumeral, spellNumber } from "../../src/search/words/numerals.ts";
import { catalogue, finder } from "./fixtures.ts";

fc.configureGlobal({ seed: 5 });

/** Writes each reading after its kanji: 食[た]べる. */
async function annotate(text: string): Promise<string> {
  return annotateText(text, await finder.splitIntoWords(text))
    .map((run) => (run.reading ? `${run.text}[${run.reading}]` : run.text))
    .join("");
}

test.each([
  ["たべます", "たべる", "ichidan"],
  ["まちました", "まつ", "godan"],
  ["かわない", "かう", "godan"],
  ["およいだ", "およぐ", "godan"],
  ["いって", "いく", "godan"],
  ["よんじゃった", "よむ", "godan"],
  ["くださいます", "くださる", "godan"],
  ["こなければならない", "くる", "kuru"],
  ["されていた", "する", "suru"],
  ["たかくなかったら", "たかい", "adjective"],
  ["食べさせられたくなかった", "食べる", "ichidan"],
])("%s may be a form of %s", (form, text, wordClass) => {
  expect(deinflect(form)).toContainEqual(expect.objectContaining({ text, wordClass }));
});

describe("splitIntoWords", () => {
  test("gives each word's offsets, reading, headword and forms", async () => {
    expect(await finder.splitIntoWords("試験は難しくなかった")).toMatchObject([
      { start: 0, end: 2, reading: "しけん", headword: { text: "試験" }, forms: [] },
      {
        start: 3,
        end: 10,
        reading: "むずかしくなかった",
        headword: { text: "難しい", reading: "むずかしい" },
        forms: ["negative", "past"],
      },
    ]);
  });

  test.each([
    ["とても寒い", 0, "very"],
    ["本がある。", 1, "to be"],
    ["お金がかかります", 1, "to cost"],
    ["日本にきました", 1, "to come"],
    ["本はまだ", 1, "still"],
    ["たなかさんは学生", 0, "Tanaka"],
  ])("in %s, word %i in kana means %s", async (text, index, expected) => {
    expect((await finder.splitIntoWords(text))[index].headword.gloss).toContain(expected);
  });

  test("reads 十分 after an hour as minutes", async () => {
    expect((await finder.splitIntoWords("三時十分に")).at(-1).reading).toBe("じゅっぷん");
  });

  test.each([
    "今日[きょう]は雨[あめ]です。",
    "彼[かれ]の本[ほん]",
    "学校[がっこう]へ行[い]った",
    "来[こ]ない、来[き]ます、来[く]れば",
    "アメリカ人[じん]と話[はな]す人[ひと]",
    "勉強[べんきょう]しています",
    "食[た]べ物[もの]",
    "二人[ふたり]で3本[さんぼん]",
    "4月[しがつ]1日[ついたち]から10日[とおか]",
    "田中[たなか]さんは渋谷[しぶや]にいる",
    "嘘[うそ]をつく",
    "學校[がっこう]で叱[しか]られた",
  ])("reads %s", async (annotated) => {
    expect(await annotate(annotated.replace(/\[.*?\]/g, ""))).toBe(annotated);
  });

  test("finds the words of a sentence in kana", async () => {
    const words = await finder.splitIntoWords("わたしはがくせいです");
    expect(words.map(({ headword }) => headword.text)).toEqual(["私", "学生"]);
  });

  test.each([
    ["decomposed voicing marks", "食べる".normalize("NFD"), "食べる"],
    ["half-width katakana", "消しｺﾞﾑ", "消しゴム"],
    ["a zero-width space", "学\u200b校", "学校"],
  ])("reads through %s", async (_, text, headword) => {
    expect(await finder.splitIntoWords(text)).toMatchObject([
      { start: 0, end: text.length, headword: { text: headword } },
    ]);
  });

  test("returns ordered, disjoint words with readings for any text", async () => {
    const fragment = fc.oneof(
      fc.constantFrom(..."来行人一1日第月分のないてたるっー々ア𠮟\ud842\u3099 "),
      fc.string({ unit: "binary", maxLength: 1 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: fragment, maxLength: 12 }), async (text) => {
        const words = await finder.splitIntoWords(text);
        const offsets = [0, ...words.flatMap(({ start, end }) => [start, end]), text.length];
        expect(offsets).toEqual(offsets.toSorted((a, b) => a - b));
        expect(words.filter(({ reading }) => !/^[ぁ-ー]+$/.test(reading))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  test("reads nearly every word of the course as one word", async () => {
    const words = catalogue.words.filter((_, index) => index % 10 === 0);
    const splits = await Promise.all(words.map((word) => finder.splitIntoWords(word.text)));
    expect(splits.filter((split) => split.length === 1).length / words.length).toBeGreaterThan(
      0.99,
    );
  });

  test("refuses text over the length limit", async () => {
    const text = "水".repeat(SEARCH_LENGTH_LIMIT + 1);
    await expect(finder.splitIntoWords(text)).rejects.toThrow(RangeError);
  });
});

test("alignRuby puts a reading that does not fit the kana over the whole word", () => {
  expect(alignRuby("四ツ谷", "よや")).toEqual([{ text: "四ツ谷", reading: "よや" }]);
});

describe("numerals", () => {
  test("parseNumeral undoes spellNumber", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: NUMBER_LIMIT - 1 }), (value) => {
        expect(parseNumeral(spellNumber(value).text)).toBe(value);
      }),
    );
  });

  test.each([
    ["二〇二四", 2024],
    ["3万5千", 35_000],
    ["1,200", 1200],
  ])("%s is %d", (numeral, value) => {
    expect(parseNumeral(numeral)).toBe(value);
  });

  test.each([
    ["600円", "ろっぴゃくえん"],
    ["8000本", "はっせんぼん"],
    ["14時", "じゅうよじ"],
    ["30分", "さんじゅっぷん"],
    ["100回", "ひゃっかい"],
    ["6冊", "ろくさつ"],
  ])("%s is read %s", async (text, reading) => {
    expect(await finder.splitIntoWords(text)).toMatchObject([{ reading }]);
  });
});
