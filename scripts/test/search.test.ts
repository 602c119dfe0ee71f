import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { describe, expect, onTestFinished, test } from "vitest";

import { extractDictionary } from "../search/extract/dictionary.ts";
import { extractSurnames } from "../search/extract/surnames.ts";
import { extractVariants } from "../search/extract/variants.ts";
import { SEARCH_TABLES } from "../search/files.ts";
import { loadSearchTables } from "../search/tables.ts";

const createMorpheme = (text, reading, partOfSpeech, cost = 0) => ({
  text,
  reading,
  partOfSpeech,
  cost,
});

describe("extractVariants", () => {
  test("drops a pair that only one source has", () => {
    expect(extractVariants({ a: [[..."乙隱"], [..."隱乙"]], b: [] })).toEqual([]);
  });

  test("gives a variant to the kanji that the most sources name", () => {
    const both = [[..."乙隱"], [..."隠隱"]];
    expect(extractVariants({ a: both, b: both, c: [[..."隱隠"]] })).toEqual([
      { variant: "隱", kanji: "隠", sources: "a b c" },
    ]);
  });
});

test("extractSurnames keeps the surnames that both sources have", () => {
  const lines = ["田中 [たなか] /(p,s) Tanaka/", "佐藤 [さと] /(u) Sato/"];
  const morphemes = [
    createMorpheme("佐藤", "さと", "名詞,固有名詞,人名,姓"),
    createMorpheme("田中", "たなか", "名詞,固有名詞,人名,姓"),
  ];
  expect(extractSurnames(lines, morphemes)).toEqual([{ word: "田中", reading: "たなか" }]);
});

describe("extractDictionary", () => {
  test("tags all but the likeliest reading of a spelling", () => {
    const lines = ["市場 [いちば] /(n) bazaar/(P)/", "市場 [しじょう] /(n) market/(P)/"];
    const morphemes = [createMorpheme("市場", "しじょう", "名詞,一般")];
    expect(extractDictionary(lines, morphemes, [])).toMatchObject([
      { reading: "しじょう", tags: "common" },
      { reading: "いちば", tags: "common secondary" },
    ]);
  });

  test("makes a verbal noun of a noun whose later sense takes する", () => {
    const line = "上映 [じょうえい] /(n) (1) screening (a movie)/(vs) (2) to screen/(P)/";
    expect(extractDictionary([line], [], [])).toMatchObject([
      { class: "verbalNoun", glosses: "screening; to screen" },
    ]);
  });
});

test.each([
  ["everyday", "電車\tdensha\ttrain", 'reading must be kana, not "densha"'],
  ["topics", "木 嘘\tplants", '"嘘" is not a kanji or a component'],
  ["counters", "人\tにん\t1:ひとり\tpeople\t", 'expected 1=ひとり or *4=よにん, not "1:ひとり"'],
  ["preferredReadings", "木\tもく", `${SEARCH_TABLES.dictionary.file} has no 木 もく`],
])("a bad row of %s is reported with its line", (tableName, row, message) => {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), "sumizora-search-"));
  onTestFinished(() => rmSync(rootDirectory, { recursive: true }));
  for (const [name, { file, columns }] of Object.entries(SEARCH_TABLES)) {
    const filePath = path.join(rootDirectory, file);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, `${columns.join("\t")}\n${name === tableName ? row : ""}`);
  }
  expect(loadSearchTables(rootDirectory, new Map([["木", {}]])).errors).toEqual([
    { file: SEARCH_TABLES[tableName].file, entry: "line 2", message },
  ]);
});
