import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  checkStroke,
  getEndpoints,
  resamplePolyline,
  type Point,
} from "../../src/writing/index.ts";
import { createPolyline, getStrokes, transformStroke } from "./fixtures.ts";

type Input = (expected: Point[], traced: Point[][]) => Point[];

/** Offers the input as stroke `index`, after the earlier strokes were traced perfectly. */
function getVerdict(kanjiId: string, index: number, createInput: Input) {
  const { paths, traced } = getStrokes(kanjiId);
  return checkStroke(paths, index, createInput(traced[index], traced), traced.slice(0, index));
}

function addZigzag(points: Point[], pointCount: number, amplitude: number): Point[] {
  return resamplePolyline(points, pointCount).map(({ x, y }, i) => ({
    x,
    y: y + (i % 2 ? amplitude : -amplitude),
  }));
}

describe("checkStroke", () => {
  it.each<[string, string, number, Input]>([
    ["a dead-straight vertical", "十", 1, () => createPolyline([54, 12], [54, 98])],
    ["a dead-straight horizontal", "一", 0, () => createPolyline([12, 54], [97, 54])],
    ["a short flick for a dot", "犬", 3, (dot) => resamplePolyline(dot, 2, 0.35, 0.65)],
    ["a stroke without its final hook", "小", 0, (stroke) => resamplePolyline(stroke, 9, 0, 0.8)],
    ["a slow stroke with sensor noise", "一", 0, (stroke) => addZigzag(stroke, 600, 0.4)],
    ["a finger that slips as it lifts", "一", 0, (stroke) => [...stroke, { x: 95, y: 56 }]],
    ["a stroke 14% of the width away", "一", 0, (stroke) => transformStroke(stroke, { dy: 15.3 })],
    ["a stroke with an invalid point", "一", 0, (stroke) => [...stroke, { x: NaN, y: 0 }]],
  ])("accepts %s", (_name, kanjiId, index, createInput) => {
    expect(getVerdict(kanjiId, index, createInput)).toEqual({ ok: true });
  });

  it.each<[string, string, string, number, Input]>([
    ["the second stroke first", "later", "十", 0, (_, traced) => traced[1]],
    ["a parallel later stroke", "later", "言", 2, (_, traced) => traced[3]],
    ["the previous stroke again", "repeated", "言", 3, (_, traced) => traced[2]],
    ["a backwards stroke", "reversed", "一", 0, (stroke) => stroke.toReversed()],
    ["a backwards dot", "reversed", "犬", 3, (dot) => dot.toReversed()],
    ["a backwards corner", "reversed", "口", 1, (stroke) => stroke.toReversed()],
    ["the first half", "tooShort", "一", 0, (stroke) => resamplePolyline(stroke, 9, 0, 0.5)],
    ["the second half", "tooShort", "二", 0, (stroke) => resamplePolyline(stroke, 9, 0.5, 1)],
    ["the middle third", "tooShort", "一", 0, (stroke) => resamplePolyline(stroke, 9, 0.33, 0.67)],
    ["a long line for a dot", "tooLong", "犬", 3, () => createPolyline([52, 3], [92, 43])],
    ["a line across a corner", "straightened", "口", 1, (stroke) => getEndpoints(stroke)],
    ["a zigzag", "wrongShape", "一", 0, (stroke) => addZigzag(stroke, 14, 5)],
    ["a V for a line", "wrongShape", "一", 0, () => createPolyline([12, 38], [54, 70], [97, 38])],
    ["two strokes in one", "wrongShape", "二", 0, (_, traced) => traced.flat()],
    [
      "a stroke 16% of the width away",
      "wrongPosition",
      "一",
      0,
      (stroke) => transformStroke(stroke, { dy: 17.4 }),
    ],
    ["no points", "tap", "犬", 3, () => []],
    ["a tap on a dot", "tap", "犬", 3, (dot) => [dot[4]]],
    ["a smudge elsewhere", "tap", "一", 0, () => createPolyline([20, 90], [22, 92])],
  ])("refuses %s as %s", (_name, reason, kanjiId, index, createInput) => {
    expect(getVerdict(kanjiId, index, createInput)).toEqual({ ok: false, reason });
  });

  describe("a stroke that lies nearer to the next model stroke", () => {
    const { paths, traced } = getStrokes("言");
    const lowered = traced.map((stroke) => transformStroke(stroke, { dy: 10 }));

    it("is accepted when the earlier strokes drifted the same way", () => {
      expect(checkStroke(paths, 2, lowered[2], lowered.slice(0, 2)).ok).toBe(true);
    });

    it("is refused when they did not", () => {
      expect(checkStroke(paths, 2, lowered[2], traced.slice(0, 2)).ok).toBe(false);
    });
  });

  it("ignores an invalid point in an accepted stroke", () => {
    const { paths, traced } = getStrokes("休");
    const accepted = [[...traced[0], { x: NaN, y: 0 }]];
    expect(checkStroke(paths, 1, traced[1], accepted)).toEqual({ ok: true });
  });

  it("never accepts a stroke in both directions", () => {
    const coordinate = fc.integer({ min: -12, max: 12 });
    const { paths, traced } = getStrokes("語");
    fc.assert(
      fc.property(
        fc.nat(paths.length - 1),
        fc.array(fc.tuple(coordinate, coordinate), { minLength: 2 }),
        (index, offsets) => {
          const drawn = resamplePolyline(traced[index], offsets.length).map(({ x, y }, i) => ({
            x: x + offsets[i][0],
            y: y + offsets[i][1],
          }));
          const verdicts = [drawn, drawn.toReversed()].map(
            (points) => checkStroke(paths, index, points, []).ok,
          );
          expect(verdicts).toContain(false);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  it("throws on an index past the last stroke", () => {
    const { paths, traced } = getStrokes("一");
    expect(() => checkStroke(paths, 1, traced[0], traced)).toThrow(RangeError);
  });
});
