import { expect, test } from "vitest";

import { readStrokePaths } from "../content/sources/kanjivg.ts";
import { findRivals } from "../writing/rivals.ts";

function createItem(id: string, fields = {}) {
  return { id, strokes: readStrokePaths(id), parts: [], lookAlikeIds: [], ...fields };
}

function getRivalIds(...items: ReturnType<typeof createItem>[]) {
  return findRivals(items)
    .get(items[0].id)
    .map(({ id }) => id);
}

test("a rival is an item with as many strokes whose model nearly passes", () => {
  expect(getRivalIds(...[..."土士川王"].map((id) => createItem(id)))).toEqual(["士"]);
});

test("an item with another stroke order is a rival only if it is a listed look-alike", () => {
  expect(getRivalIds(createItem("石"), createItem("右"))).toEqual([]);
  expect(getRivalIds(createItem("石", { lookAlikeIds: ["右"] }), createItem("右"))).toEqual(["右"]);
});

test("a variant form is not a rival", () => {
  expect(getRivalIds(createItem("土"), createItem("士", { formOfId: "十" }))).toEqual([]);
});

test("an item with the same strokes is not a rival", () => {
  expect(
    getRivalIds(createItem("土"), createItem("士", { strokes: readStrokePaths("土") })),
  ).toEqual([]);
});

test("a rival lists only the features on which the models differ", () => {
  const [{ differences }] = findRivals([createItem("甲"), createItem("申")]).get("甲");
  expect(differences).toMatchObject([{ kind: "start", strokeIndex: 4, otherIndex: 1 }]);
});
