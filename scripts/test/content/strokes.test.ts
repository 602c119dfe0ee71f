import { describe, expect, test } from "vitest";

import { parsePartNotation } from "../../content/part-notation.ts";
import { readStrokePaths } from "../../content/sources/kanjivg.ts";
import { compactStrokePath, fitStrokesToBox, measureBounds } from "../../content/stroke-paths.ts";

describe("parsePartNotation", () => {
  test.each(["木:1,6-8 日:2-5", "木: 1, 6 - 8  日 :2-5"])("parses %s", (notation) => {
    expect(parsePartNotation(notation)).toEqual([
      { id: "木", strokeIndexes: [0, 5, 6, 7] },
      { id: "日", strokeIndexes: [1, 2, 3, 4] },
    ]);
  });

  test("parses an id of two UTF-16 units", () => {
    expect(parsePartNotation("𠂇:1-2")).toEqual([{ id: "𠂇", strokeIndexes: [0, 1] }]);
  });

  test.each(["木", "木:", "木:0", "木:4-1", "木:1,", "木木:1", "木:1-999"])(
    "rejects %s",
    (notation) => {
      expect(parsePartNotation(notation)).toBeNull();
    },
  );
});

describe("readStrokePaths", () => {
  test.each([
    ["臼", 3],
    ["毀", 3],
    ["潟", 6],
  ])("puts the short bar of %s at stroke %i, before the corner", (id, strokeNumber) => {
    const [bar, corner] = readStrokePaths(id)
      .slice(strokeNumber - 1)
      .map((stroke) => measureBounds([stroke]));
    expect(bar.bottom - bar.top).toBeLessThan(5);
    expect(corner.bottom - corner.top).toBeGreaterThan(20);
  });

  test("returns no strokes for a character that KanjiVG lacks", () => {
    expect(readStrokePaths("☃")).toEqual([]);
  });
});

describe("compactStrokePath", () => {
  test("rounds to one decimal", () => {
    expect(compactStrokePath("M10.04,20.06C11.11,21.1,12.2,22.28,13.33,19.1")).toBe(
      "M10 20.1c1.1 1 2.2 2.2 3.3-1",
    );
  });

  test("does not accumulate rounding errors", () => {
    const stroke = compactStrokePath(`M0,0${"c0.3,0,0.6,0,1.04,0".repeat(50)}`);
    expect(measureBounds([stroke]).right).toBeCloseTo(52);
  });
});

describe("fitStrokesToBox", () => {
  test("enlarges and centres a cut-out, keeping its aspect ratio", () => {
    expect(measureBounds(fitStrokesToBox(["M0,0c10,5,40,20,50,25"]))).toEqual({
      left: expect.closeTo(16.5),
      top: expect.closeTo(35.5),
      right: expect.closeTo(92.5),
      bottom: expect.closeTo(73.5),
    });
  });

  test("does not enlarge a dot to fill the box", () => {
    const { left, right } = measureBounds(fitStrokesToBox(["M0,0c2,2,8,8,10,10"]));
    expect(right - left).toBeCloseTo(18);
  });
});
