import { describe, expect, test } from "vitest";

import { checkSplitLimits } from "../../content/checks/limits.ts";
import { checkNames } from "../../content/checks/names.ts";
import { checkOpening } from "../../content/checks/opening.ts";
import { checkParts } from "../../content/checks/parts.ts";
import { collectErrors, createItem, indexItems } from "./fixtures.ts";

const SIMPLE_ITEMS = [..."木一口十日人田力夕大山川金"].map((id) => createItem(id, id));

describe("checkParts", () => {
  const checkItems = (...items) => collectErrors(checkParts, indexItems(...SIMPLE_ITEMS, ...items));

  test("accepts interleaved and repeated parts", () => {
    expect(
      checkItems(
        createItem("東", "east", "木:1,6-8 日:2-5"),
        createItem("林", "grove", "木:1-4 木:5-8"),
      ),
    ).toEqual([]);
  });

  test.each([
    ["木:1-4 一:6", "has 5 strokes, but its parts name stroke 6"],
    ["木:1-4 一:4", "stroke 4 is in more than one part"],
    ["十:1-2 一:5", "parts cover 3 of 5 strokes; the minimum is 70%"],
    ["田:1-5", "its part 田 has 5 strokes; expected fewer than 5"],
    ["一:1 十:2 人:3 力:4 口:5", "has 5 distinct parts; the maximum is 4"],
  ])("refuses 本 split as %s", (notation, expected) => {
    expect(checkItems(createItem("本", "book", notation))).toEqual([
      `content/parts.tsv: 本: ${expected}`,
    ]);
  });

  test("refuses a cycle", () => {
    expect(
      checkItems(createItem("王", "king", "玉:1-4"), createItem("玉", "jewel", "王:1-4")),
    ).toEqual([
      "content/parts.tsv: 王: cycle: its part 玉 is built from 王",
      "content/parts.tsv: 玉: cycle: its part 王 is built from 玉",
    ]);
  });

  test("refuses an unused component", () => {
    expect(checkItems(createItem("亻", "person", "", { isRadical: true }))).toEqual([
      "content/components.tsv: 亻: no item has this component as a part",
    ]);
  });
});

describe("checkSplitLimits", () => {
  const validItem = createItem("本", "book", "木:1-4 一:5");

  function checkCopies(item, copyCount) {
    const items = Array.from({ length: 1000 }, (_, index) => ({
      ...(index < copyCount ? item : validItem),
      id: String(index),
    }));
    return collectErrors(checkSplitLimits, indexItems(...items));
  }

  test.each([
    ["components", 270, createItem("亻", "person", "", { isRadical: true })],
    ["undivided kanji", 150, createItem("木", "tree")],
    ["every stroke in a part", 30, createItem("本", "book", "木:1-4")],
    ["three or fewer parts", 50, createItem("本", "book", "十:1-2 丿:3 丶:4 一:5")],
  ])("enforces the limit on %s at %i of 1,000 items", (name, maximum, item) => {
    expect(checkCopies(item, maximum)).toEqual([]);
    expect(checkCopies(item, maximum + 1)).toEqual([expect.stringContaining(name)]);
  });
});

describe("checkNames", () => {
  const checkItems = (...items) => collectErrors(checkNames, indexItems(...items));

  test("refuses a missing keyword", () => {
    expect(checkItems(createItem("木", ""))).toEqual(["content/keywords.tsv: 木: missing keyword"]);
  });

  test("refuses a repeated keyword in any case", () => {
    expect(
      checkItems(createItem("蓋", "Lid"), createItem("亠", "lid", "", { isRadical: true })),
    ).toEqual([
      'content/keywords.tsv: 蓋: keyword "lid" also names 亠',
      'content/components.tsv: 亠: keyword "lid" also names 蓋',
    ]);
  });

  test("refuses a part name that is another item's keyword", () => {
    expect(
      checkItems(createItem("日", "day", "", { partName: "sun" }), createItem("陽", "sun")),
    ).toContain('content/keywords.tsv: 日: part_name "sun" also names 陽');
  });

  test("lets a base and its forms share a name", () => {
    const forms = [..."忄⺗"].map((id) =>
      createItem(id, "heart", "", { isRadical: true, formOfId: "心" }),
    );
    expect(checkItems(createItem("心", "heart"), ...forms)).toEqual([]);
  });
});

describe("checkOpening", () => {
  const definitions = indexItems(
    ...SIMPLE_ITEMS,
    createItem("本", "book", "木:1-4 一:5"),
    createItem("古", "old", "十:1-2 口:3-5"),
    createItem("東", "east", "木:1,6-8 日:2-5"),
    createItem("名", "name", "夕:1-3 口:4-6"),
    createItem("林", "grove", "木:1-4 木:5-8", { jlptLevel: 4 }),
  );
  const checkIds = (ids) => collectErrors(checkOpening, [...ids], definitions);

  test("accepts six simple parts and three kanji built from them", () => {
    expect(checkIds("木一口十日夕本古東人田力大山川")).toEqual([]);
  });

  test.each([
    ["木一口十日夕本古東", "whole file: has 9 items; expected 15"],
    ["木一口十日夕本古東人田力大山林", "林: is not in the free tier"],
    ["木一口十日夕本古金人田力大山川", "whole file: 2 kanji are built from the first 6"],
    ["木一口十日山本古東人田力大夕川", "山: the first 6 items must be undivided parts"],
    ["木一口十日本夕古東人田力大山川", "本: the first 6 items must be undivided parts"],
    ["木一口十日山本古東名夕力大人川", "名: must come after its part 夕"],
  ])("refuses %s", (ids, expected) => {
    expect(checkIds(ids)).toContainEqual(
      expect.stringContaining(`content/opening.tsv: ${expected}`),
    );
  });
});
