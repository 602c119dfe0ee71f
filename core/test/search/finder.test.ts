import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { toRomaji } from "wanakana";

import {
  getItems,
  getPartName,
  isQueryTooLong,
  SEARCH_LENGTH_LIMIT,
  stripReadingMarks,
} from "../../src/index.ts";
import { catalogue, finder, findIds, joyo, listIds } from "./fixtures.ts";
import { CASE_SET_NAMES, isCasePassed, readQueryCases } from "./query-cases.ts";

fc.configureGlobal({ seed: 5 });

const dividedItems = catalogue.items.filter((item) => item.parts.length > 1);

test.each(CASE_SET_NAMES)("passes every case in %s.jsonl", (name) => {
  const failures = readQueryCases(name).filter(
    (queryCase) => !isCasePassed(queryCase, findIds(queryCase.query)),
  );
  expect(failures).toEqual([]);
});

describe("the whole catalogue", () => {
  test("each kanji is first for its character", () => {
    expect(listIds(joyo).filter((id) => findIds(id)[0] !== id)).toEqual([]);
  });

  test("each component is found by its character", () => {
    const components = catalogue.items.filter((item) => item.isRadical);
    expect(listIds(components).filter((id) => !findIds(id).slice(0, 2).includes(id))).toEqual([]);
  });

  test("each kanji is in the first three for its keyword", () => {
    const missed = joyo.filter(({ id, keyword }) => !findIds(keyword).slice(0, 3).includes(id));
    expect(listIds(missed)).toEqual([]);
  });

  test("each kanji is found by each meaning, and by each reading in kana and romaji", () => {
    const missedQueries = joyo.flatMap(({ id, meanings, onReadings, kunReadings }) => {
      const readings = [...onReadings, ...kunReadings].map(stripReadingMarks);
      // A final っ has no romaji.
      const romaji = readings.filter((kana) => !/[っッ]$/.test(kana)).map((kana) => toRomaji(kana));
      const queries = [...meanings, ...readings, ...romaji];
      return queries.filter((query) => !findIds(query).includes(id));
    });
    expect(missedQueries).toEqual([]);
  });

  test("each kanji is found by the reading of each of its example words", () => {
    const missedWords = joyo.flatMap(({ id, words }) =>
      words.filter(({ reading }) => !findIds(reading).includes(id)),
    );
    expect(missedWords).toEqual([]);
  });

  test("each item is in the first ten for its parts", () => {
    const missed = dividedItems.filter(
      ({ id, parts }) => !findIds(listIds(parts).join(" ")).slice(0, 10).includes(id),
    );
    expect(listIds(missed)).toEqual([]);
  });

  test("each item is found by the names of its parts", () => {
    const missed = dividedItems.filter(({ id, parts }) => {
      const names = getItems(catalogue, listIds(parts)).map(getPartName);
      return !findIds(names.join(" + ")).includes(id);
    });
    expect(listIds(missed)).toEqual([]);
  });
});

describe("find", () => {
  test.each([
    ["水", { id: "水", kind: "character", text: "水" }],
    ["學", { id: "学", kind: "variant", text: "學" }],
    ["mountian", { id: "山", kind: "meaning", text: "mountain" }],
    ["tabe", { id: "食", kind: "reading", text: "た.べる" }],
    ["gakkou", { id: "学", kind: "word", text: "学校 がっこう school" }],
    ["イ 木", { id: "休", kind: "parts", text: "亻 木" }],
  ])("says why %s matched", (query, expected) => {
    expect(finder.find(query)[0]).toEqual(expected);
  });

  test("lists the kanji of a sentence once each, in order", () => {
    expect(findIds("日曜日にタイの學校へ行く。")).toEqual(["日", "曜", "学", "校", "行"]);
  });

  test.each(["stork", "mizuqq", "street"])("never reads %s as partly romaji", (query) => {
    expect(finder.find(query).filter(({ kind }) => kind === "reading")).toEqual([]);
  });

  test.each([
    ["たかく", "高"],
    ["ねた", "寝"],
    ["かいて", "書"],
    ["きて", "来"],
    ["こない", "来"],
    ["kimasu", "来"],
  ])("reads %s as a conjugation of %s", (query, id) => {
    expect(findIds(query).slice(0, 3)).toContain(id);
  });

  test("ranks the conjugation of a common verb before that of a rare one", () => {
    expect(findIds("いない").filter((id) => "居鋳".includes(id))).toEqual(["居", "鋳"]);
  });

  test("does not conjugate a noun", () => {
    expect(findIds("かいかく")).not.toContain("会");
  });

  test.each([
    ["woman chil", "子"],
    ["スイ、みず", "水"],
    ["ニチ, ジツ", "日"],
    ["mizu (water)", "水"],
  ])("matches each word of %s", (query, id) => {
    expect(findIds(query).slice(0, 5)).toContain(id);
  });

  test.each([
    ["さんずい", "海"],
    ["ninben", "休"],
    ["kusakanmuri", "花"],
  ])("reads %s as the name of a part of %s", (query, id) => {
    expect(finder.find(query)).toContainEqual(expect.objectContaining({ id, kind: "parts" }));
  });

  test.each([
    ["speech radical", "言"],
    ["kanji with heart at the bottom", "心"],
    ["how do you write mountain in Japanese?", "山"],
    ["opposite of big", "小"],
    ["tokyo skytree", "東"],
    ["nomimashta", "飲"],
    ["zashi", "雑"],
  ])("%s starts with %s", (query, id) => {
    expect(findIds(query)[0]).toBe(id);
  });

  test("lists the look-alikes of a kanji after it", () => {
    expect(findIds("looks like 土")).toEqual(["土", ...catalogue.itemsById.get("土").lookAlikeIds]);
  });

  test("ranks a short vowel before a long one that was typed short", () => {
    const ids = findIds("ko");
    expect(ids.slice(0, ids.indexOf("高"))).toEqual(expect.arrayContaining(["子", "古", "庫"]));
  });

  test("ranks the host with the fewest extra parts first", () => {
    expect(findIds("木 目").filter((id) => "相想".includes(id))).toEqual(["相", "想"]);
  });

  test("needs a part twice when it is typed twice", () => {
    expect(findIds("木 木").filter((id) => "林休森".includes(id))).toEqual(["林", "森"]);
  });

  test("does not read inherited properties", () => {
    expect(finder.find("constructor").filter(({ kind }) => kind === "parts")).toEqual([]);
  });

  test("returns distinct catalogue items for any text", () => {
    const fragment = fc.oneof(
      fc.constantFrom(..."aknsy' 木氵イんっー+|\t\n\ud842"),
      fc.string({ unit: "binary", maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 6 }), (query) => {
        const ids = findIds(query);
        expect(listIds(getItems(catalogue, [...new Set(ids)]))).toEqual(ids);
      }),
      { numRuns: 2000 },
    );
  });

  test("ignores case, width and surrounding punctuation", () => {
    const toFullWidth = (text: string) =>
      text.replace(/[A-Z]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
    fc.assert(
      fc.property(fc.constantFrom(...joyo.map((item) => item.keyword)), (keyword) => {
        expect(finder.find(`\u3000「${toFullWidth(keyword.toUpperCase())}」\n`)).toEqual(
          finder.find(keyword),
        );
      }),
    );
  });

  test("counts the length limit in characters, not UTF-16 units", () => {
    expect(findIds("𠮟".repeat(SEARCH_LENGTH_LIMIT))).toEqual(["𠮟"]);
    expect(isQueryTooLong("水".repeat(SEARCH_LENGTH_LIMIT + 1))).toBe(true);
  });
});

test.each([
  ["學", "学"],
  ["隱", "隠"],
  ["吊", undefined],
  ["叱", "𠮟"],
  ["\u2f54", "水"],
  ["water", undefined],
  ["学校", undefined],
  ["constructor", undefined],
])("resolveId maps %s to %s", (text, expected) => {
  expect(finder.resolveId(text)).toBe(expected);
});
