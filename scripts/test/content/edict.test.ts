import { describe, expect, test } from "vitest";

import { extractCommonWords } from "../../content/sources/edict.ts";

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
