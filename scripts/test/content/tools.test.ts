import { describe, expect, test } from "vitest";

import { measureLevelTargets, measureTextCoverage } from "../../content/targets.ts";
import { formatBrief } from "../../content/tools/brief.ts";
import { renderContactSheet } from "../../content/tools/contact-sheet.ts";
import { describePartPosition } from "../../content/tools/part-position.ts";
import { selectItems } from "../../content/tools/select-items.ts";
import { createItem, createTable, indexItems, STORY_FILE } from "./fixtures.ts";

const ITEMS = [
  createItem("木", "wood", "", { partName: "tree", usedInIds: ["林", "本"], tier: "free" }),
  createItem("林", "grove", "木:1-4 木:5-8", { words: [{ text: "山林", gloss: "forest" }] }),
  createItem("本", "book & root", "木:1-4", { lookAlikeIds: ["木"] }),
].map((item, index) => ({ words: [], lookAlikeIds: [], pathOrder: index + 1, ...item }));

const DRAFT = {
  items: ITEMS,
  itemsById: indexItems(...ITEMS),
  content: {
    stories: createTable(STORY_FILE, "story", { 林: "Two *tree*s." }),
    components: createTable("content/components.tsv", "strokes_from", { 本: "体:3-7" }),
  },
};

test.each([
  ["休", "亻:1-2 木:3-6", ["left", "right"]],
  ["聞", "門:1-8 耳:9-14", ["outer", "inside 門"]],
  ["森", "木:1-4 木:5-8 木:9-12", ["top", "bottom-left", "bottom-right"]],
  ["意", "立:1-5 日:6-9 心:10-13", ["top", "middle", "bottom"]],
])("describePartPosition locates the parts of %s", (id, notation, expected) => {
  const item = createItem(id, id, notation);
  expect(item.parts.map((part) => describePartPosition(part, item))).toEqual(expected);
});

describe("formatBrief", () => {
  test("shows repeated parts, words and the current story", () => {
    expect(formatBrief(ITEMS[1], DRAFT)).toBe(
      "2 林 **grove** | 木 *tree* ×2 (left, right) | words: 山林 forest | same parts: 本 book & root | story: Two *tree*s.",
    );
  });

  test("shows uncovered strokes and look-alikes", () => {
    expect(formatBrief(ITEMS[2], DRAFT)).toContain("+ unnamed stroke 5 (bottom) | like: 木 wood");
  });
});

describe("renderContactSheet", () => {
  test("draws only the uncovered stroke in black", () => {
    expect(renderContactSheet([ITEMS[2]], DRAFT).match(/d="[^"]+" stroke="#111"/g)).toEqual([
      `d="${ITEMS[2].strokes[4]}" stroke="#111"`,
    ]);
  });

  test("escapes keywords", () => {
    expect(renderContactSheet([ITEMS[2]], DRAFT)).toContain("book &amp; root");
  });
});

test.each([
  [["2", "3"], "林本"],
  [["all"], "木林本"],
  [["free"], "木"],
  [["cut-outs"], "本"],
  [["本木"], "木本"],
  [[], ""],
])("selectItems resolves %j", (args, expected) => {
  expect(
    selectItems(args, DRAFT)
      .map((item) => item.id)
      .join(""),
  ).toBe(expected);
});

test("measureLevelTargets misses when a level's last kanji comes too late", () => {
  const path = [{ jlptLevel: 5 }, ...Array(184).fill({ jlptLevel: null }), { jlptLevel: 5 }];
  expect(measureLevelTargets(path)[0]).toMatchObject({ measured: "186", isMet: false });
});

test("measureTextCoverage counts a common form towards its official form", () => {
  const frequencyTsv = "# Source\r\ncharacter\tcount\r\n叱\t30\r\n木\t9\r\n伊\t61\r\n";
  expect(measureTextCoverage([{ id: "𠮟" }, { id: "木" }], frequencyTsv)[0]).toMatchObject({
    measured: "39.00%",
    isMet: false,
  });
});
