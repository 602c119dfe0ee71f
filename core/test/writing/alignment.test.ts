import { describe, expect, it } from "vitest";

import { fitToModel, getDistance, getModelAlignment } from "../../src/writing/index.ts";
import { getStrokes, placeStrokes, transformStroke, writeStrokes } from "./fixtures.ts";

const PLACEMENT = { scale: 0.6, left: 1, top: 0 };

describe("getModelAlignment", () => {
  const IDENTITY = { scale: 1, offset: { x: 0, y: 0 } };

  it("is the identity before any stroke", () => {
    expect(getModelAlignment(writeStrokes("休", []))).toEqual(IDENTITY);
  });

  it("is the identity with the guide", () => {
    const shifted = transformStroke(getStrokes("休").traced[0], { dx: 5 });
    expect(getModelAlignment(writeStrokes("休", [shifted], { hasGuide: true }))).toEqual(IDENTITY);
  });

  it.each([
    ["the second stroke", "休", [0], 1],
    ["a stroke of the second part", "休", [0, 1, 2], 3],
    ["the finished kanji", "休", [0, 1, 2, 3, 4, 5], 0],
    ["a stroke that was drawn too late", "天", [1, 0], 0],
  ])("puts %s where the learner writes it", (_name, kanjiId, drawnIndexes, hintIndex) => {
    const { traced } = getStrokes(kanjiId);
    const placed = placeStrokes(traced, PLACEMENT);
    const drawn = drawnIndexes.map((index) => placed[index]);
    const { scale, offset } = getModelAlignment(writeStrokes(kanjiId, drawn));
    const hint = transformStroke(traced[hintIndex], { scale, dx: offset.x, dy: offset.y });
    expect(getDistance(hint[0], placed[hintIndex][0])).toBeLessThan(3);
  });

  it("keeps the hint on the canvas when 左 is written for 右", () => {
    const exercise = writeStrokes("右", getStrokes("左").traced.slice(0, 3));
    const { scale, offset } = getModelAlignment(exercise);
    const expectedStroke = getStrokes("右").traced[exercise.attempt.accepted.length];
    const hint = transformStroke(expectedStroke, { scale, dx: offset.x, dy: offset.y });
    const coordinates = hint.flatMap(({ x, y }) => [x, y]);
    expect(coordinates.filter((value) => value < 0 || value > 109)).toEqual([]);
  });
});

describe("fitToModel", () => {
  it("moves a small copy onto the model", () => {
    const { kanji, traced } = getStrokes("休");
    const fitted = fitToModel(kanji, placeStrokes(traced, PLACEMENT));
    expect(getDistance(fitted[5][0], traced[5][0])).toBeCloseTo(0);
  });
});
