import { describe, expect, it } from "vitest";

import {
  describeDifference,
  isAttemptComplete,
  reduceExercise,
  type WritingAction,
} from "../../src/writing/index.ts";
import { catalogue, getStrokes, placeStrokes, writeStrokes } from "./fixtures.ts";

const PAIRS = "土士 未末 刀力 午牛 天夫 田由 甲申 失矢 丸凡 入八".split(" ").flatMap(([a, b]) => [
  [a, b],
  [b, a],
]);

function writeInPlaceOf(kanjiId: string, writtenId: string, options = {}) {
  return writeStrokes(kanjiId, getStrokes(writtenId).traced, options);
}

describe.each([true, false])("a look-alike, with hasGuide %s", (hasGuide) => {
  it.each(PAIRS)("does not pass: %s written as %s", (kanjiId, writtenId) => {
    expect(writeInPlaceOf(kanjiId, writtenId, { hasGuide }).result).toBe("fail");
  });

  it("is found in another stroke order: 石 with its sweep through the top line is 右", () => {
    const { traced } = getStrokes("石");
    const strokes = traced.with(1, [{ x: traced[1][0].x + 4, y: 10 }, ...traced[1]]);
    expect(writeStrokes("石", strokes, { hasGuide }).mistakenForId).toBe("右");
  });

  it("is never found in an exact copy", () => {
    const mistaken = catalogue.items.filter(
      ({ id, rivals }) => rivals.length > 0 && writeInPlaceOf(id, id, { hasGuide }).mistakenForId,
    );
    expect(mistaken.map(({ id }) => id)).toEqual([]);
  });
});

describe("writing 士 for 土", () => {
  const exercise = writeInPlaceOf("土", "士");

  it("ends the attempt with one miss", () => {
    expect([isAttemptComplete(exercise), exercise.attempt.missCount]).toEqual([true, 1]);
  });

  it("is recognised at any size and position", () => {
    const placed = placeStrokes(getStrokes("士").traced, { scale: 0.55, left: 0, top: 1 });
    expect(writeStrokes("土", placed).mistakenForId).toBe("士");
  });

  it("keeps mistakenForId after a later pass", () => {
    const strokes = getStrokes("土").traced.map((points) => ({ type: "draw", points }));
    const actions = [{ type: "restart" }, ...strokes] as WritingAction[];
    expect(actions.reduce(reduceExercise, exercise)).toMatchObject({
      result: "pass",
      remembered: false,
      mistakenForId: "士",
    });
  });
});

it("does not name a look-alike for a last stroke of another form", () => {
  const [top, upright, bottom] = getStrokes("士").traced;
  const exercise = writeStrokes("土", [top, upright, bottom.toReversed()]);
  expect(exercise.attempt).toMatchObject({ confusion: null, miss: { reason: "reversed" } });
});

describe("describeDifference", () => {
  it.each([
    ["土", "士", "In 土 the bottom line is the longer one."],
    ["末", "未", "In 末 the top line is the longer one."],
    ["力", "刀", "In 力 the marked stroke sticks out at the top."],
    ["午", "牛", "In 午 the marked stroke does not stick out at the top."],
    ["八", "入", "In 八 the marked stroke leaves a gap at the top."],
  ])("tells %s from %s", (kanjiId, writtenId, sentence) => {
    const { kanji, attempt } = writeInPlaceOf(kanjiId, writtenId);
    expect(describeDifference(kanji, attempt.confusion.difference)).toBe(sentence);
  });
});
