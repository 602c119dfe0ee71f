import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { getEndpoints, resamplePolyline, type Point } from "../../src/writing/index.ts";
import { factorCovariance, solveTriangular } from "../../src/writing/unguided/cholesky.ts";
import { catalogue, createPolyline, getStrokes, placeStrokes, writeStrokes } from "./fixtures.ts";

describe("writing without the guide", () => {
  it("passes an exact copy of any item from 50% to 115%, anywhere on the canvas", () => {
    const kanjiId = fc.constantFrom(...catalogue.items.map(({ id }) => id));
    const fraction = (min: number, max: number) =>
      fc.integer({ min, max }).map((percent) => percent / 100);
    const placement = fc.record({
      scale: fraction(50, 115),
      left: fraction(0, 100),
      top: fraction(0, 100),
    });
    fc.assert(
      fc.property(kanjiId, placement, (id, options) => {
        expect(writeStrokes(id, placeStrokes(getStrokes(id).traced, options)).result).toBe("pass");
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([
    [0, 0],
    [0, 1],
    [1, 0],
    [1, 1],
  ])("passes every free item written small in the corner %i, %i", (left, top) => {
    const failedIds = catalogue.items
      .filter(({ tier }) => tier === "free")
      .map(({ id }) => id)
      .filter((id) => {
        const placed = placeStrokes(getStrokes(id).traced, { scale: 0.6, left, top });
        return writeStrokes(id, placed).result !== "pass";
      });
    expect(failedIds).toEqual([]);
  });

  it.each<[string, (point: Point, strokeIndex: number) => Point]>([
    ["slanted", ({ x, y }) => ({ x: x - 0.2 * (y - 55), y: y - 0.12 * (x - 55) })],
    ["narrow", ({ x, y }) => ({ x: 15 + 0.7 * x, y })],
    ["with its right side low", ({ x, y }, index) => ({ x, y: index < 7 ? y - 5 : y + 8 })],
  ])("passes 語 written %s", (_name, warp) => {
    const warped = getStrokes("語").traced.map((stroke, index) =>
      stroke.map((point) => warp(point, index)),
    );
    expect(writeStrokes("語", warped).result).toBe("pass");
  });

  it("passes 冫 with a tick for its rising stroke", () => {
    const tick = createPolyline([11, 72], [20, 90], [33, 70]);
    expect(writeStrokes("次", getStrokes("次").traced.with(1, tick)).result).toBe("pass");
  });

  it("ignores an invalid point", () => {
    const strokes = getStrokes("土").traced.map((stroke) => [...stroke, { x: NaN, y: 0 }]);
    expect(writeStrokes("土", strokes).result).toBe("pass");
  });

  it.each<[string, string, string, (strokes: Point[][]) => Point[][]]>([
    ["the second stroke first", "later", "木", ([, second]) => [second]],
    ["the second dot of 氵 first", "later", "海", ([, second]) => [second]],
    ["a skipped line", "later", "言", ([first, second, , fourth]) => [first, second, fourth]],
    ["a backwards first stroke", "reversed", "木", ([first]) => [first.toReversed()]],
    ["a backwards stroke", "reversed", "木", ([first, second]) => [first, second.toReversed()]],
    ["the same stroke twice", "repeated", "三", ([first]) => [first, first]],
    [
      "half of the first stroke",
      "tooShort",
      "木",
      ([first]) => [resamplePolyline(first, 9, 0, 0.5)],
    ],
    [
      "half of a stroke",
      "tooShort",
      "木",
      ([first, second]) => [first, resamplePolyline(second, 9, 0, 0.5)],
    ],
    ["a cut corner", "straightened", "口", ([first, second]) => [first, getEndpoints(second)]],
  ])("refuses %s as %s", (_name, reason, kanjiId, selectStrokes) => {
    const placed = placeStrokes(getStrokes(kanjiId).traced, { scale: 0.8 });
    expect(writeStrokes(kanjiId, selectStrokes(placed)).attempt.miss?.reason).toBe(reason);
  });

  it("treats a tap as a tap", () => {
    expect(writeStrokes("木", [[{ x: 20, y: 30 }]]).attempt.status).toBe("tapped");
  });

  describe("when the second line of 天 is drawn first, high on the canvas", () => {
    const [first, second] = placeStrokes(getStrokes("天").traced, { scale: 0.7, top: 0 });

    it("cannot tell from that line alone", () => {
      expect(writeStrokes("天", [second]).attempt.status).toBe("accepted");
    });

    it("blames the order at the next line, and expects the first stroke again", () => {
      expect(writeStrokes("天", [second, first]).attempt).toMatchObject({
        accepted: [],
        missCount: 1,
        miss: { reason: "swapped" },
      });
    });
  });
});

describe("factorCovariance", () => {
  const covariances = [
    [4, 2],
    [2, 10],
  ];
  const factor = factorCovariance([0, 1], (a, b) => covariances[a][b]);

  it("returns the Cholesky factor", () => {
    expect(factor).toEqual([[2], [1, 3]]);
  });

  it("gives a matrix that solveTriangular inverts", () => {
    expect(solveTriangular(factor, [4, 11])).toEqual([2, 3]);
  });
});
