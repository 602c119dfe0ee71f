import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { catalogue, finder, findIds, listIds } from "./fixtures.ts";

fc.configureGlobal({ seed: 5 });

const pickIds = (...partIds: string[]) => listIds(finder.findByParts(partIds).results);

describe("findByParts", () => {
  test("returns the host of the selected parts", () => {
    expect(finder.findByParts(["亻", "木"]).results[0]?.id).toBe("休");
  });

  test("a part is combinable exactly when adding it leaves a result", () => {
    fc.assert(
      fc.property(fc.constantFrom(...finder.pickerPartIds), (selectedId) => {
        const { combinablePartIds } = finder.findByParts([selectedId]);
        expect(finder.pickerPartIds.filter((id) => combinablePartIds.has(id))).toEqual(
          finder.pickerPartIds.filter(
            (id) => finder.findByParts([selectedId, id]).results.length > 0,
          ),
        );
      }),
      { numRuns: 30 },
    );
  });

  test("the picker reaches every item", () => {
    const reachedIds = new Set(finder.pickerPartIds.flatMap((id) => pickIds(id)));
    expect(listIds(catalogue.items).filter((id) => !reachedIds.has(id))).toEqual([]);
  });

  test.each([
    ["山", "鳥", "島"],
    ["雨", "田", "電"],
    ["一", "日", "百"],
    ["食", "欠", "飲"],
    ["日", "羽", "曜"],
  ])("finds %s and %s in %s, which is split otherwise", (first, second, id) => {
    expect(pickIds(first, second)).toContain(id);
  });

  test("ranks a split before a mere resemblance", () => {
    expect(pickIds("雨", "田").slice(0, 2)).toEqual(["雷", "電"]);
  });

  test.each([
    ["木木", "林"],
    ["木木木", "森"],
    ["口口口", "品"],
  ])("counts each pick of %s", (picks, id) => {
    expect(pickIds(...picks)[0]).toBe(id);
  });

  test("rejects an id that is not a part", () => {
    expect(() => finder.findByParts(["x"])).toThrow(RangeError);
  });
});

describe("typed parts", () => {
  test("find a kanji by its visible shapes", () => {
    expect(findIds("山 鳥")).toEqual(["山", "鳥", "島"]);
  });

  test.each([
    ["女 子", "好"],
    ["女+子", "好"],
    ["女子", "女"],
    ["女・子", "女"],
    ["女、子", "女"],
    ["女, 子", "女"],
    ["女/子", "女"],
  ])("%s starts with %s", (query, id) => {
    expect(findIds(query)[0]).toBe(id);
  });

  test.each([
    ["three trees", "森"],
    ["木 x3", "森"],
    ["double fire", "炎"],
    ["a roof over a woman", "安"],
    ["kanji with person next to tree", "休"],
  ])("reads %s as a description of %s", (query, id) => {
    expect(findIds(query)[0]).toBe(id);
  });
});
