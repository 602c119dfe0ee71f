import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  checkUnguidedStroke,
  fitAlignment,
  getDistance,
  STROKE_BOX_SIZE,
} from "../../src/writing/index.ts";
import { catalogue, getStrokes, transformStroke } from "./fixtures.ts";

describe("fitAlignment", () => {
  it("is the identity before any stroke", () => {
    expect(fitAlignment(getStrokes("時").paths, [])).toEqual({ scale: 1, offset: { x: 0, y: 0 } });
  });

  it("recovers the size and position of a drawing", () => {
    const { paths, traced } = getStrokes("時");
    const written = traced.map((stroke) => transformStroke(stroke, { scale: 0.7, dx: 25, dy: 5 }));
    const { scale, offset } = fitAlignment(paths, written);
    expect(scale).toBeCloseTo(0.7, 1);
    expect(getDistance(offset, { x: 25, y: 5 })).toBeLessThan(1.5);
  });
});

describe("checkUnguidedStroke", () => {
  it("accepts any item scaled by 0.6 to 1.1 and shifted by up to 10%", () => {
    const shift = fc.integer({ min: -11, max: 11 });
    const kanjiId = fc.constantFrom(...catalogue.items.map(({ id }) => id));
    fc.assert(
      fc.property(kanjiId, fc.integer({ min: 60, max: 110 }), shift, shift, (id, percent, x, y) => {
        const scale = percent / 100;
        const margin = (STROKE_BOX_SIZE * (1 - scale)) / 2;
        const { paths, traced } = getStrokes(id);
        const written = traced.map((stroke) =>
          transformStroke(stroke, { scale, dx: margin + x, dy: margin + y }),
        );
        for (const [index, stroke] of written.entries()) {
          expect(checkUnguidedStroke(paths, index, stroke, written.slice(0, index))).toEqual({
            ok: true,
          });
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  const { paths, traced } = getStrokes("木");
  const small = traced.map((stroke) => transformStroke(stroke, { scale: 0.6, dx: 30, dy: 10 }));

  it("refuses the second stroke first", () => {
    expect(checkUnguidedStroke(paths, 0, small[1], [])).toEqual({ ok: false, reason: "later" });
  });

  it("refuses a backwards stroke", () => {
    expect(checkUnguidedStroke(paths, 1, small[1].toReversed(), [small[0]])).toEqual({
      ok: false,
      reason: "reversed",
    });
  });

  it("treats a tap as a tap", () => {
    expect(checkUnguidedStroke(paths, 0, [small[0][0]], [])).toEqual({ ok: false, reason: "tap" });
  });
});
