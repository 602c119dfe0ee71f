import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { flattenPath, getPolylineLength, resamplePolyline } from "../../src/writing/index.ts";

describe("flattenPath", () => {
  it("runs from the start of the path to its end", () => {
    const points = flattenPath("M10,20C20,20 30,30 40,50");
    expect([points[0], points.at(-1)]).toEqual([
      { x: 10, y: 20 },
      { x: 40, y: 50 },
    ]);
  });

  it("reads relative commands, repeated arguments and numbers without separators", () => {
    expect(flattenPath("m10,20c.5.5 2-1 4-2 1,0 2,0 3,0")).toEqual(
      flattenPath("M10,20 C10.5,20.5 12,19 14,18 C15,18 16,18 17,18"),
    );
  });

  it("reflects the previous control point for S", () => {
    expect(flattenPath("M0,0C0,5 5,10 10,10S20,5 20,0")).toEqual(
      flattenPath("M0,0C0,5 5,10 10,10C15,10 20,5 20,0"),
    );
  });

  it.each(["M0,0A5,5 0 0 1 9,9", "M0,0C1,1 2,2"])("throws on %s", (d) => {
    expect(() => flattenPath(d)).toThrow(SyntaxError);
  });
});

describe("getPolylineLength", () => {
  it("measures a flattened quarter circle", () => {
    const arc = flattenPath("M10,0C10,5.523 5.523,10 0,10");
    expect(getPolylineLength(arc)).toBeCloseTo(5 * Math.PI, 1);
  });
});

describe("resamplePolyline", () => {
  const corner = [
    { x: 0, y: 0 },
    { x: 4, y: 0 },
    { x: 4, y: 4 },
  ];

  it("spaces points evenly by arc length", () => {
    expect(resamplePolyline(corner, 5).map(({ x, y }) => `${x},${y}`)).toEqual([
      "0,0",
      "2,0",
      "4,0",
      "4,2",
      "4,4",
    ]);
  });

  it("covers only the requested fractions", () => {
    expect(resamplePolyline(corner, 2, 0.25, 0.75)).toEqual([
      { x: 2, y: 0 },
      { x: 4, y: 2 },
    ]);
  });

  it("returns finite points for any input, repeated points included", () => {
    const point = fc.record({
      x: fc.integer({ min: 0, max: 3 }),
      y: fc.integer({ min: 0, max: 3 }),
    });
    fc.assert(
      fc.property(fc.array(point, { minLength: 1 }), (points) => {
        const samples = resamplePolyline(points, 32);
        expect(samples.filter(({ x, y }) => Number.isFinite(x + y))).toHaveLength(32);
      }),
      { seed: 1 },
    );
  });
});
