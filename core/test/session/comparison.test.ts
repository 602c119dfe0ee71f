import { expect, test } from "vitest";

import { findLearnedLookAlike, getDifferingStrokeIndexes, loadCatalogue } from "../../src/index.ts";
import { makeOptions, makeState } from "../scheduling/fixtures.ts";

const catalogue = await loadCatalogue();
const getItem = (id) => catalogue.itemsById.get(id);

function findLookAlike(states) {
  return findLearnedLookAlike(
    getItem("待"),
    makeOptions(catalogue, states, { isLocked: () => false }),
  );
}

test("a look-alike must be learned", () => {
  expect([findLookAlike([]), findLookAlike([makeState("持", 2, 0)])]).toEqual([undefined, "持"]);
});

test("a kanji that only shares a part is no look-alike", () => {
  const options = makeOptions(catalogue, [makeState("古", 2, 0)]);
  expect(findLearnedLookAlike(getItem("中"), options)).toBeUndefined();
});

test("a look-alike that was written by mistake comes first", () => {
  const states = [
    makeState("待", 2, 0, { mistakenForIds: ["侍"] }),
    makeState("持", 2, 0),
    makeState("侍", 2, 0),
  ];
  expect(findLookAlike(states)).toBe("侍");
});

test.each([
  ["待", "持", [0, 1, 2]],
  ["犬", "大", [3]],
  ["大", "犬", []],
  ["土", "士", [0, 2]],
])("%s differs from %s in the strokes %j", (id, otherId, expected) => {
  expect(getDifferingStrokeIndexes(getItem(id), getItem(otherId))).toEqual(expected);
});
