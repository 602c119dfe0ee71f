import fc from "fast-check";
import { expect, test } from "vitest";

import { buildSortedTable, findRows, type Row } from "../../src/search/words/sorted-table.ts";

test("finds exactly the rows of a key, in their original order", () => {
  const anyKey = fc.string({ unit: fc.constantFrom(..."あ水𠮟"), maxLength: 3 });
  const anyRows = fc.array(fc.tuple(anyKey, fc.nat().map(String)), { maxLength: 300, size: "max" });
  fc.assert(
    fc.property(anyRows, anyKey, (rows, key) => {
      expect(findRows(buildSortedTable(rows), key)).toEqual(rows.filter((row) => row[0] === key));
    }),
    { seed: 5 },
  );
});

test("finds all the rows of a key that has more than a block's worth", () => {
  const rows = Array.from({ length: 100 }, (_, index): Row => ["こう", String(index)]);
  expect(findRows(buildSortedTable(rows), "こう")).toEqual(rows);
});

test("keeps empty cells", () => {
  expect(findRows(buildSortedTable([["水", "", "water"]]), "水")).toEqual([["水", "", "water"]]);
});

test("replaces a separator in a cell with a space", () => {
  expect(findRows(buildSortedTable([["万", "10^4|x"]]), "万")).toEqual([["万", "10 4 x"]]);
});
