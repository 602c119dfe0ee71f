import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { loadDrawnMatcher } from "../../src/search/drawn/index.ts";
import type { Point } from "../../src/writing/index.ts";
import { catalogue, createPolyline, getStrokes, transformStroke } from "../writing/fixtures.ts";

const matchDrawing = await loadDrawnMatcher(catalogue);

function findIds(strokes: Point[][], count: number): string[] {
  return matchDrawing(strokes)
    .slice(0, count)
    .map(({ id }) => id);
}

describe("the drawn matcher", () => {
  it("finds a kanji first in any stroke order, size and position", () => {
    const kanjiIds = catalogue.items.filter(({ isRadical }) => !isRadical).map(({ id }) => id);
    const shuffledKanji = fc.constantFrom(...kanjiIds).chain((id) => {
      const { traced } = getStrokes(id);
      return fc.tuple(fc.constant(id), fc.shuffledSubarray(traced, { minLength: traced.length }));
    });
    const transform = fc.record({
      scale: fc.constantFrom(0.2, 0.6, 1),
      dx: fc.nat(50),
      dy: fc.nat(50),
    });
    fc.assert(
      fc.property(shuffledKanji, transform, ([id, strokes], options) => {
        expect(
          findIds(
            strokes.map((stroke) => transformStroke(stroke, options)),
            1,
          ),
        ).toEqual([id]);
      }),
      { seed: 1 },
    );
  });

  it.each(["土", "士", "未", "末", "人", "入", "八", "日", "口"])(
    "tells %s from its look-alikes",
    (id) => {
      expect(findIds(getStrokes(id).traced, 1)).toEqual([id]);
    },
  );

  it("finds 一 from a line with no height", () => {
    expect(findIds([createPolyline([10, 20], [60, 20])], 1)).toEqual(["一"]);
  });

  it("finds a kanji whose strokes are all drawn backwards", () => {
    expect(
      findIds(
        getStrokes("時").traced.map((stroke) => stroke.toReversed()),
        1,
      ),
    ).toEqual(["時"]);
  });

  it("finds a kanji with a stroke missing", () => {
    expect(findIds(getStrokes("曜").traced.toSpliced(5, 1), 1)).toEqual(["曜"]);
  });

  it("finds a kanji with a stray stroke added", () => {
    expect(findIds([...getStrokes("語").traced, createPolyline([60, 50], [66, 58])], 1)).toEqual([
      "語",
    ]);
  });

  it("finds 口 drawn as four lines", () => {
    const lines = [
      createPolyline([20, 25], [20, 80]),
      createPolyline([20, 25], [85, 25]),
      createPolyline([85, 26], [85, 80]),
      createPolyline([20, 80], [85, 80]),
    ];
    expect(findIds(lines, 1)).toEqual(["口"]);
  });

  describe.each([
    [
      "a clockwise loop",
      ([left, top, bottom]) => [[...top, ...bottom.toReversed(), ...left.toReversed()]],
    ],
    ["an anticlockwise loop", ([left, top, bottom]) => [[...left, ...bottom, ...top.toReversed()]]],
    ["two Ls", ([left, top, bottom]) => [[...left, ...bottom], top]],
  ])("with a box drawn as %s", (_, redrawBox) => {
    it.each([
      ["口", [0, 1, 2]],
      ["日", [0, 1, 3]],
      ["田", [0, 1, 4]],
      ["中", [0, 1, 2]],
      ["目", [0, 1, 4]],
      ["四", [0, 1, 4]],
      ["白", [1, 2, 4]],
      ["話", [10, 11, 12]],
    ])("finds %s in the first five", (id, boxIndexes) => {
      const { traced } = getStrokes(id);
      const otherStrokes = traced.filter((_, index) => !boxIndexes.includes(index));
      const box = redrawBox(boxIndexes.map((index) => traced[index]));
      expect(findIds([...box, ...otherStrokes], 5)).toContain(id);
    });
  });

  it.each(["三", "六", "海", "語"])("finds %s written without lifting the pen", (id) => {
    expect(findIds([getStrokes(id).traced.flat()], 1)).toEqual([id]);
  });

  it("suggests a kanji that is half drawn", () => {
    expect(findIds(getStrokes("漢").traced.slice(0, 8), 5)).toContain("漢");
  });

  it("suggests kanji that start with a drawn part", () => {
    const ids = findIds(getStrokes("海").traced.slice(0, 3), 10);
    const withWater = ids.filter((id) => catalogue.itemsById.get(id)!.componentIds.includes("氵"));
    expect(withWater.length).toBeGreaterThanOrEqual(8);
  });

  it.each([[[]], [[[]]], [[createPolyline([5, 5])]]])("finds nothing for %j", (strokes) => {
    expect(matchDrawing(strokes)).toEqual([]);
  });
});
