import { expect, test } from "vitest";

import { createRelatedLookup } from "../../content/related.ts";
import { createItem, indexItems } from "./fixtures.ts";

const ITEMS = indexItems(
  createItem("日", "day"),
  createItem("寺", "temple"),
  createItem("時", "time", "日:1-4 寺:5-10"),
  createItem("持", "hold", "扌:1-3 寺:4-9"),
  createItem("特", "special", "牛:1-4 寺:5-10"),
  createItem("晴", "clear up", "日:1-4 青:5-12"),
);
const getRelatedIds = createRelatedLookup(
  [...ITEMS.values()],
  [
    ["晴", "時", "蒔"],
    ["時", "持"],
    ["持", "時"],
  ],
);

test("usedInIds lists direct users in path order", () => {
  expect(getRelatedIds(ITEMS.get("日")).usedInIds).toEqual(["時", "晴"]);
});

test("siblingIds lists the kanji that share the part with the most strokes", () => {
  expect(getRelatedIds(ITEMS.get("特")).siblingIds).toEqual(["時", "持"]);
});

test("siblingIds leaves out look-alikes", () => {
  expect(getRelatedIds(ITEMS.get("時")).siblingIds).toEqual(["特"]);
});

test("lookAlikeIds merges groups and drops characters outside the catalogue", () => {
  expect(getRelatedIds(ITEMS.get("時")).lookAlikeIds).toEqual(["持", "晴"]);
});
