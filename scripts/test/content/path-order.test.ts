import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { findFreeIds, orderPath } from "../../content/path-order.ts";
import { createItem, indexItems } from "./fixtures.ts";

const DEFINITIONS = indexItems(
  createItem("亻", "person", "", { isRadical: true }),
  createItem("木", "tree", "", { jlptLevel: 1 }),
  createItem("休", "rest", "亻:1-2 木:3-6"),
  createItem("日", "day"),
  createItem("林", "grove", "木:1-4 木:5-8", { jlptLevel: 4 }),
);

function orderIds(frequencyRanks, openingIds = [], everydayRanks = {}) {
  const ranks = {
    frequency: new Map(Object.entries(frequencyRanks)),
    everyday: new Map(Object.entries(everydayRanks)),
  };
  return orderPath(DEFINITIONS, openingIds, ranks)
    .map((item) => item.id)
    .join("");
}

describe("orderPath", () => {
  test("teaches each part directly before its first use", () => {
    expect(orderIds({ 休: 1, 日: 900 })).toBe("亻木休日林");
  });

  test("averages a kanji's weight over its untaught parts", () => {
    expect(orderIds({ 休: 1, 日: 30 })).toBe("日亻木休林");
  });

  test("leaves parts that the opening taught out of the mean", () => {
    expect(orderIds({ 休: 1, 日: 30 }, ["木", "亻"])).toBe("木亻休日林");
  });

  test("finishes a level before a commoner kanji of the next", () => {
    expect(orderIds({ 林: 1, 日: 800, 休: 900 })).toBe("日亻木休林");
  });

  test("puts an everyday kanji before one that only newspapers use more", () => {
    expect(orderIds({ 休: 1500, 日: 900 }, [], { 休: 100, 日: 1500 })).toBe("亻木休日林");
  });

  test("keeps the commonest kanji of text before an everyday kanji", () => {
    expect(orderIds({ 休: 1500, 日: 100 }, [], { 休: 1, 日: 1500 })).toBe("日亻木休林");
  });

  test("lists every item of any acyclic graph once, after its parts", () => {
    const nodeArbitrary = fc.record({
      jlptLevel: fc.integer({ min: 1, max: 5 }),
      rank: fc.integer({ min: 1, max: 2500 }),
      partIndexes: fc.uniqueArray(fc.nat(20), { maxLength: 4 }),
    });
    fc.assert(
      fc.property(fc.array(nodeArbitrary, { minLength: 20, maxLength: 40 }), (nodes) => {
        const items = nodes.map((node, index) => ({
          ...node,
          id: String(index),
          componentIds: node.partIndexes.filter((partIndex) => partIndex < index).map(String),
        }));
        const frequency = new Map(items.map((item) => [item.id, item.rank]));
        const ranks = { frequency, everyday: frequency };
        const ids = orderPath(indexItems(...items), [], ranks).map((item) => item.id);
        expect(ids).toHaveLength(items.length);
        expect(
          items.filter((item) =>
            item.componentIds.some((id) => ids.indexOf(id) > ids.indexOf(item.id)),
          ),
        ).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

test("findFreeIds returns N5 and its parts of any level", () => {
  expect(findFreeIds(DEFINITIONS)).toEqual(new Set("亻木休日"));
});
