import { describe, expect, test } from "vitest";

import { getCatalogueIndex, JLPT_LEVELS, loadCatalogue } from "../../src/catalogue/index.ts";

const { items, itemsById } = await loadCatalogue();
const kanji = items.filter((item) => !item.isRadical);

const findIds = (candidates, predicate) => candidates.filter(predicate).map((item) => item.id);

describe("loading", () => {
  test("memoises the index and the catalogue", () => {
    expect(getCatalogueIndex()).toBe(getCatalogueIndex());
    expect(loadCatalogue()).toBe(loadCatalogue());
  });

  test("decodes the fields of 休", () => {
    expect(itemsById.get("休")).toMatchObject({
      keyword: "rest",
      jlptLevel: 5,
      tier: "free",
      strokeCount: 6,
      componentIds: ["亻", "木"],
      parts: [
        { id: "亻", strokeIndexes: [0, 1] },
        { id: "木", strokeIndexes: [2, 3, 4, 5] },
      ],
      onReadings: ["キュウ"],
      kunReadings: expect.arrayContaining(["やす.む"]),
      lookAlikeIds: expect.arrayContaining(["体"]),
    });
  });

  test("decodes a variant form", () => {
    expect(itemsById.get("亻")).toMatchObject({
      isRadical: true,
      jlptLevel: null,
      formOfId: "人",
      componentIds: [],
    });
  });
});

describe("the path", () => {
  test("has the 2,136 jōyō kanji in five levels", () => {
    const levelCounts = JLPT_LEVELS.map(
      (level) => kanji.filter((item) => item.jlptLevel === level).length,
    );
    expect(levelCounts).toEqual([103, 186, 516, 277, 1054]);
  });

  test("puts every part before its users", () => {
    expect(
      findIds(items, (item) =>
        item.componentIds.some((id) => itemsById.get(id).pathOrder >= item.pathOrder),
      ),
    ).toEqual([]);
  });

  test("has a free tier of exactly N5 and what it is built from", () => {
    const expectedIds = new Set(findIds(items, (item) => item.jlptLevel === 5));
    for (const id of expectedIds) {
      for (const componentId of itemsById.get(id).componentIds) expectedIds.add(componentId);
    }
    expect(new Set(findIds(items, (item) => item.tier === "free"))).toEqual(expectedIds);
  });

  test("puts the whole free tier before the first paid item", () => {
    expect(items.findLastIndex((item) => item.tier === "free") + 1).toBe(
      items.findIndex((item) => item.tier === "paid"),
    );
  });
});

describe("every item", () => {
  test("has one path for each stroke", () => {
    expect(
      findIds(items, (item) => item.strokeCount === 0 || item.strokes.length !== item.strokeCount),
    ).toEqual([]);
  });

  test("has strokes of one move and cubic curves", () => {
    expect(
      findIds(items, (item) =>
        item.strokes.some((stroke) => !/^M[\d. ]+([cs][\d. -]+)+$/.test(stroke)),
      ),
    ).toEqual([]);
  });
});

describe("every jōyō kanji", () => {
  test("has a main reading", () => {
    expect(
      findIds(kanji, (item) => item.mainOnReadingCount + item.mainKunReadingCount === 0),
    ).toEqual([]);
  });

  test("has katakana on-readings and hiragana kun-readings", () => {
    expect(
      findIds(
        kanji,
        (item) =>
          /[^ァ-ー-]/.test(item.onReadings.join("")) ||
          /[^ぁ-ゖ.-]/.test(item.kunReadings.join("")),
      ),
    ).toEqual([]);
  });

  test("can be typeset", () => {
    expect(findIds(kanji, (item) => !item.hasFontGlyph)).toEqual([]);
  });
});

test.each([
  ["𠮟", "叱", "しか.る"],
  ["塡", "填", "は.める"],
  ["剝", "剥", "は.がす"],
  ["頰", "頬", "ほお"],
])("%s has the dictionary data of %s", (id, commonForm, reading) => {
  expect(itemsById.get(id)).toMatchObject({
    aliases: [commonForm],
    kunReadings: expect.arrayContaining([reading]),
  });
});
