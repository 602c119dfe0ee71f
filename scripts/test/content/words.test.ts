import { describe, expect, test } from "vitest";

import { compileWords } from "../../content/words/compile-words.ts";
import { compileReadings } from "../../content/words/main-readings.ts";
import { createWordContent } from "./word-fixtures.ts";

describe("a word's segments", () => {
  const MAIN_READINGS = {
    神: "シン ジン",
    匹: "-ひき ヒツ",
    恵: "めぐ.む",
    日: "ひ ニチ",
    付: "つ.ける",
    受: "う.ける",
  };
  const irregularReadings = [
    { text: "一人", reading: "ひとり" },
    { text: "母", reading: "かあ" },
    { text: "景", reading: "け" },
  ];

  function formatSegments(text, reading) {
    const rows = Object.fromEntries(
      text
        .match(/\p{Unified_Ideograph}/gu)
        .map((id) => [id, [MAIN_READINGS[id] ?? "", `${text}|${reading}|gloss|1`]]),
    );
    const [word] = compileWords(createWordContent(rows, { irregularReadings })).values();
    return word.segments.map((segment) => Object.values(segment).join(":")).join(" ");
  }

  test.each([
    ["gemination", "学校", "がっこう", "学:がっ:ガク 校:こう:コウ"],
    ["a geminate that two readings fit", "匹敵", "ひってき", "匹:ひっ:ヒツ 敵:てき:テキ"],
    ["voicing", "手紙", "てがみ", "手:て:て 紙:がみ:かみ"],
    ["a voiced reading of its own", "神社", "じんじゃ", "神:じん:ジン 社:じゃ:シャ"],
    ["two readings of one kanji", "日曜日", "にちようび", "日:にち:ニチ 曜:よう:ヨウ 日:び:ひ"],
    ["the repetition mark", "人々", "ひとびと", "人:ひと:ひと 々:びと:ひと"],
    ["okurigana", "生かす", "いかす", "生:い:い.かす かす:かす"],
    ["a main reading's noun form", "恵み", "めぐみ", "恵:めぐ:めぐ.む み:み"],
    ["omitted okurigana", "受付", "うけつけ", "受:うけ:う.ける 付:つけ:つ.ける"],
    ["katakana", "消しゴム", "けしごむ", "消:け:け.す しゴム:しゴム"],
    ["an irregular compound", "一人前", "ひとりまえ", "一人:ひとり 前:まえ:まえ"],
    ["an irregular kanji", "お母さん", "おかあさん", "お:お 母:かあ さん:さん"],
    [
      "a regular word that an irregular reading also fits",
      "景気",
      "けいき",
      "景:けい:ケイ 気:き:キ",
    ],
  ])("handle %s", (_name, text, reading, expected) => {
    expect(formatSegments(text, reading)).toBe(expected);
  });
});

describe("compileWords", () => {
  const compile = (rows, commonEntries) => {
    const commonWords = commonEntries.map((entry, index) => {
      const [text, reading] = entry.split(":");
      return { text, reading, rank: index + 1 };
    });
    return [...compileWords(createWordContent(rows, { commonWords })).values()];
  };

  test("ranks by tier, then by frequency", () => {
    const rows = { 日: ["ひ", "本日|ほんじつ|today|3; 毎日|まいにち|daily|1; 日|ひ|day|1"] };
    const words = compile(rows, ["本日:ほんじつ", "日:ひ", "毎日:まいにち"]);
    expect(words.map(({ rank, text }) => `${rank} ${text}`)).toEqual(["1 日", "2 毎日", "3 本日"]);
  });

  test.each([
    ["the written form if it has one reading", "橋|はし", ["橋:はし", "箸:はし"], "橋"],
    ["kana if the written form has two readings", "角|かど", ["角:かど", "角:つの"], "かど"],
    ["the common form of an official character", "𠮟る|しかる", ["叱る:しかる"], "叱る"],
  ])("gives the voice %s", (_name, entry, commonEntries, expected) => {
    const [word] = compile({ [[...entry][0]]: ["", `${entry}|gloss|1`] }, commonEntries);
    expect(word.speechText).toBe(expected);
  });

  test("gives the voice kana for a listed homograph", () => {
    const homographs = [{ text: "便", reading: "べん" }];
    const content = createWordContent({ 便: ["ビン", "便|びん|flight|3"] }, { homographs });
    expect(compileWords(content).get("便:びん").speechText).toBe("びん");
  });
});

describe("compileReadings", () => {
  function compile(id, readings, words = "") {
    const content = createWordContent({ 校: [""], 生: [""], [id]: [readings, words] });
    const row = content.vocabulary.get(id);
    const wordsById = compileWords(content);
    return compileReadings(
      row,
      row.words.map((entry) => wordsById.get(entry.id)),
    );
  }

  test("puts the main readings before the dictionary's others", () => {
    expect(compile("人", "ひと ニン")).toMatchObject({
      onReadings: ["ニン", "ジン"],
      mainOnReadingCount: 1,
    });
  });

  test("keeps the hyphen of a reading that is only an affix", () => {
    expect(compile("雨", "あめ").kunReadings).toEqual(["あめ", "あま-", "-さめ"]);
  });

  test("marks a reading that ends in a geminate as a prefix", () => {
    expect(compile("十", "ジュウ").onReadings).toContain("ジッ-");
  });

  test("demonstrates a kun reading with its own word", () => {
    const { mainReadings } = compile("白", "しろ.い しろ", "白い|しろい|white|1; 白|しろ|white|1");
    expect(mainReadings.map((reading) => reading.word.text)).toEqual(["白い", "白"]);
  });

  test("demonstrates a reading with a word in which its sound is unchanged", () => {
    const { mainReadings } = compile(
      "学",
      "ガク",
      "学校|がっこう|school|1; 学生|がくせい|student|1",
    );
    expect(mainReadings).toMatchObject([{ type: "on", text: "ガク", word: { text: "学生" } }]);
  });
});
