import { describe, expect, test } from "vitest";

import { finder, findIds, joyo, listIds } from "./fixtures.ts";

const reader = await finder.loadTextReader();

const listWords = (query: string) =>
  finder.answerQuery(query).words.map(({ headword }) => `${headword.text} ${headword.reading}`);

describe("filters", () => {
  test.each([
    ["N4", "level", 4],
    ["#jlpt-n2", "level", 2],
    ["JLPT 3 kanji list", "level", 3],
    ["12 strokes", "strokes", 12],
    ["twenty-one strokes", "strokes", 21],
    ["strokes:7", "strokes", 7],
    ["８画", "strokes", 8],
    ["grade 1", "grade", 1],
    ["second grade kanji", "grade", 2],
    ["junior high school kanji", "grade", 8],
  ])("reads %s as %s %d", (query, type, value) => {
    expect(finder.answerQuery(query).filters).toEqual([
      { type, value, maxValue: value, remainingQuery: "" },
    ]);
  });

  test.each(["stroke", "grade", "level", "high school", "3画面"])("finds none in %s", (query) => {
    expect(finder.answerQuery(query).filters).toEqual([]);
  });

  test("alone, a filter lists exactly the kanji that pass it", () => {
    const expectedIds = listIds(joyo.filter((item) => item.jlptLevel === 4));
    expect(findIds("n4").sort()).toEqual(expectedIds.sort());
  });

  test("the six grades have the 1,026 kanji of primary school", () => {
    const counts = [1, 2, 3, 4, 5, 6].map((grade) => findIds(`grade ${grade}`).length);
    expect(counts).toEqual([80, 160, 200, 202, 193, 191]);
  });

  test("with a word, a filter keeps the word's order", () => {
    const passingIds = findIds("8 strokes");
    expect(findIds("water 8 strokes")).toEqual(
      findIds("water").filter((id) => passingIds.includes(id)),
    );
  });

  test("filters of one type are alternatives, and other types narrow them", () => {
    expect(findIds("N5 N4 2 strokes").sort()).toEqual([..."二十人七八九入力"].sort());
  });

  test.each([
    ["10-12 strokes", 10, 12],
    ["12 to 10 strokes", 10, 12],
    ["under three strokes", 1, 2],
    ["over 27 strokes", 28, 29],
    ["over 40 strokes", 41, 41],
  ])("%s is one filter, from %i to %i", (query, value, maxValue) => {
    expect(finder.answerQuery(query).filters).toMatchObject([{ value, maxValue }]);
  });

  test.each(["N5 - 8 strokes", "grade 1 - 4 strokes"])("%s is two filters", (query) => {
    expect(finder.answerQuery(query).filters).toHaveLength(2);
  });

  test("a range beyond every kanji admits none", () => {
    expect(findIds("over 40 strokes")).toEqual([]);
  });

  test("the remaining query keeps the other filters", () => {
    const { filters } = finder.answerQuery("N3 water with 8 strokes");
    expect(filters.map((filter) => filter.remainingQuery)).toEqual(["water 8 strokes", "n3 water"]);
  });
});

describe("words", () => {
  test.each([
    ["tabeteimasu", "食べる", ["ongoing", "polite"]],
    ["たべられない", "食べる", ["potential or passive", "negative"]],
    ["iwanakereba", "言う", ["negative", "if"]],
    ["muzukashikunakatta", "難しい", ["negative", "past"]],
    ["benkyou shimashita", "勉強", ["with する", "polite, past"]],
    ["daijoubu", "大丈夫", []],
    ["train", "電車", []],
  ])("%s is %s with the forms %j", (query, text, forms) => {
    expect(finder.answerQuery(query).words[0]).toMatchObject({ headword: { text }, forms });
  });

  test.each([
    ["20", "二十 にじゅう"],
    ["fourteen", "十四 じゅうよん"],
    ["1,300", "千三百 せんさんびゃく"],
    ["two hundred and five", "二百五 にひゃくご"],
    ["3 million", "三百万 さんびゃくまん"],
    ["21st", "第二十一 だいにじゅういち"],
    ["4 people", "四人 よにん"],
    ["six cats", "六匹 ろっぴき"],
    ["20 years old", "二十歳 はたち"],
    ["9 o'clock", "九時 くじ"],
    ["9:00 pm", "九時 くじ"],
    ["¥1,200", "千二百円 せんにひゃくえん"],
    ["3bon", "三本 さんぼん"],
    ["flat things counter", "枚 まい"],
  ])("%s is %s", (query, word) => {
    expect(listWords(query)[0]).toBe(word);
  });

  test.each(["April 1", "1st of april", "apr first", "2025/04/01"])("%s is a date", (query) => {
    expect(listWords(query).slice(0, 2)).toEqual(["四月 しがつ", "一日 ついたち"]);
  });

  test.each(["わたしはがくせいです", "watashi wa gakusei desu", "watashiwagakuseidesu"])(
    "%s is a sentence",
    (query) => {
      expect(listWords(query)).toEqual(["私 わたし", "学生 がくせい"]);
    },
  );

  test("a word with no jōyō kanji has a word row and no kanji row", () => {
    expect([listWords("uso")[0], findIds("uso")]).toEqual(["嘘 うそ", []]);
  });

  test.each([
    ["taxi", "タクシー タクシー"],
    ["strawberry", "苺 いちご"],
  ])("%s, which no kanji means, is a word and not a typo", (query, word) => {
    expect([listWords(query), findIds(query)]).toEqual([[word], []]);
  });

  test("a loanword that starts other meanings keeps their completions", () => {
    expect(findIds("bus")).toContain("忙");
  });

  test.each(["tanaka", "taxi", "thank you", "21st", "350 yen", "dog counter", "これはほんです"])(
    "each word of %s can be looked up again",
    (query) => {
      const { words } = finder.answerQuery(query);
      const found = words.map(
        ({ headword: { text, reading } }) =>
          finder.lookUpWord(text, reading) ?? reader.lookUpWord(text, reading),
      );
      expect(found.map((word) => `${word?.text} ${word?.reading}`)).toEqual(listWords(query));
    },
  );

  test("a spelling with another word's reading is not a word", () => {
    expect(finder.lookUpWord("学校", "でんしゃ")).toBeUndefined();
  });
});

test.each([
  ["水", false],
  ["木 目", false],
  ["土・日", false],
  ["みず", false],
  ["大丈夫", true],
  ["お金", true],
  ["3月", true],
])("%s needs the dictionary: %s", (query, expected) => {
  expect(finder.answerQuery(query).hasWrittenWords).toBe(expected);
});

describe("kanji outside the course", () => {
  test("are listed once each, without variants", () => {
    expect(finder.answerQuery("嘘の學校の嘘と薔薇").otherKanji).toEqual([..."嘘薔薇"]);
  });

  test("have readings and a meaning", () => {
    expect(reader.describeKanji("嘘")).toEqual({
      character: "嘘",
      readings: "キョ、うそ",
      meaning: "lie, falsehood",
    });
  });
});

test.each([
  ["てがみをかいた", "to write"],
  ["せんせいになりたい", "to become"],
  ["ねこがいます", "to be"],
])("the verb of %s is its commonest homophone, %s", (query, expected) => {
  expect(finder.answerQuery(query).words.at(-1).headword.gloss).toContain(expected);
});
