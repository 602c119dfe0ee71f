import { describe, expect, test } from "vitest";

import { extractCommonWords } from "../../content/sources/edict.ts";
import { readReadings } from "../../content/sources/kanjidic.ts";
import { createReadingAligner } from "../../content/words/align-reading.ts";
import { chooseExampleWords, shortenGloss } from "../../content/words/example-words.ts";
import { rankReadings } from "../../content/words/main-readings.ts";
import { indexWordsByCharacter } from "../../content/words/vocabulary.ts";
import { createItem, indexItems } from "./fixtures.ts";

const IDS = [..."学校生先手紙人受付今日休𠮟"];
const READINGS_BY_ID = new Map(IDS.map((id) => [id, readReadings(id)]));
const DEFINITIONS = indexItems(...IDS.map((id) => createItem(id, id)));

/** Each entry is "text reading gloss", commonest first. */
function listWords(id, entries) {
  const words = entries.map((entry, index) => {
    const [text, reading, gloss] = entry.split(" ");
    return { text, reading, rank: index + 1, isUsuallyKana: false, senses: [[gloss]] };
  });
  return indexWordsByCharacter(words, READINGS_BY_ID).get(id);
}

describe("alignReading", () => {
  const alignReading = createReadingAligner(READINGS_BY_ID);

  test.each([
    ["gemination", "学校", "がっこう", { 学: "ガク", 校: "コウ" }],
    ["voicing", "手紙", "てがみ", { 手: "て", 紙: "かみ" }],
    ["the repetition mark", "人々", "ひとびと", { 人: "ひと" }],
    ["okurigana", "生かす", "いかす", { 生: "い.かす" }],
    ["a verb's noun form", "休み", "やすみ", { 休: "やす.む" }],
    ["omitted okurigana", "受付", "うけつけ", { 受: "う.ける" }],
  ])("handles %s", (_name, text, reading, expected) => {
    expect(Object.fromEntries(alignReading(text, reading))).toMatchObject(expected);
  });

  test("returns null for an irregular reading", () => {
    expect(alignReading("今日", "きょう")).toBeNull();
  });
});

describe("rankReadings", () => {
  const rankLifeReadings = (...entries) =>
    rankReadings("生", READINGS_BY_ID.get("生"), listWords("生", entries));

  test("puts the kun-readings of common words first", () => {
    const { kunReadings, mainKunReadingCount } = rankLifeReadings(
      "生 なま raw",
      "生える はえる grow",
    );
    expect(kunReadings.slice(0, mainKunReadingCount)).toEqual(["は.える", "なま"]);
  });

  test("counts the first on-reading as main although no word uses it", () => {
    expect(rankLifeReadings("生 なま raw")).toMatchObject({
      onReadings: ["セイ", "ショウ"],
      mainOnReadingCount: 1,
    });
  });

  test("does not count a verb's noun form as another main reading", () => {
    const { kunReadings, mainKunReadingCount } = rankLifeReadings(
      "生まれる うまれる born",
      "生まれ うまれ birth",
    );
    expect(kunReadings.slice(0, mainKunReadingCount)).toEqual(["う.まれる"]);
  });
});

describe("chooseExampleWords", () => {
  const chooseTexts = (id, ...entries) =>
    chooseExampleWords(DEFINITIONS.get(id), listWords(id, entries), DEFINITIONS).map(
      (word) => word.text,
    );

  test("prefers a new reading to a commoner word", () => {
    expect(
      chooseTexts(
        "生",
        "学生 がくせい student",
        "先生 せんせい teacher",
        "人生 じんせい life",
        "生紙 きがみ paper",
      ),
    ).toEqual(["学生", "生紙", "先生"]);
  });

  test("puts a word with a kanji outside the catalogue last", () => {
    expect(chooseTexts("生", "生姜 しょうが ginger", "先生 せんせい teacher")).toEqual([
      "先生",
      "生姜",
    ]);
  });

  test("skips a word that repeats a gloss", () => {
    expect(chooseTexts("生", "生 せい life", "人生 じんせい life")).toEqual(["生"]);
  });

  test("skips a word on an unsuitable subject", () => {
    expect(chooseTexts("人", "愚人 ぐじん idiot")).toEqual([]);
  });

  test("respells a word with the official form", () => {
    expect(chooseTexts("𠮟", "叱る しかる scold")).toEqual(["𠮟る"]);
  });
});

test.each([
  [["estimate", "budget", "plan"], "estimate, budget"],
  [["colour", "color"], "colour"],
  [["dog (Canis (lupus) familiaris)"], "dog"],
  [["to put on (e.g. a hat)"], "to put on"],
  [["ear (of plant)"], "ear (of plant)"],
  [["a very long explanation of a simple thing", "gadget"], "gadget"],
])("shortenGloss turns %j into %j", (glosses, expected) => {
  expect(shortenGloss(glosses)).toBe(expected);
});

describe("extractCommonWords", () => {
  test("keeps only common entries that contain a kanji", () => {
    const edict =
      "木 [き] /(n) tree/(P)/\n木 [もく] /(n) Thursday/\nＣＤ [シーディー] /(n) CD/(P)/";
    expect(extractCommonWords(edict, "").map((word) => word.reading)).toEqual(["き"]);
  });

  test("drops tags, and archaic and vulgar senses", () => {
    const edict =
      "物 [もの] /(n) (1) (uk) thing/object/(n) (2) (arch) spirit/ghost/(n) (3) (vulg) junk/(n) (4) property/(P)/";
    expect(extractCommonWords(edict, "")).toMatchObject([
      { isUsuallyKana: true, senses: [["thing", "object"], ["property"]] },
    ]);
  });

  test.each([
    "盲 [めくら] /(n) (1) (sens) blindness/(n) (2) illiteracy/(P)/",
    "醜女 [しゅうじょ] /(n) homely woman/plain-looking woman/(P)/",
  ])("drops the whole word when its main sense offends: %s", (edict) => {
    expect(extractCommonWords(edict, "")).toEqual([]);
  });

  test("keeps an ordinary word without its untagged crude glosses", () => {
    const edict = "女 [おんな] /(n) (1) woman/female sex/(n) (2) lover/mistress/(P)/";
    expect(extractCommonWords(edict, "")).toMatchObject([{ senses: [["woman"]] }]);
  });

  test("ranks an everyday word above a newspaper word", () => {
    const edict = "党 [とう] /(n) party/(P)/\n休む [やすむ] /(v5m) to rest/(P)/";
    const freedict =
      " [news1]  [nf01]  党 /to/, とう /to/\n [ichi1]  [nf16]  休む /mu/, やすむ /yasumu/";
    expect(extractCommonWords(edict, freedict)).toMatchObject([
      { text: "休む", rank: 1 },
      { text: "党", rank: 2 },
    ]);
  });
});
