import { describe, expect, it } from "vitest";

import {
  createExercise,
  getWritingOutcome,
  isAttemptComplete,
  reduceExercise,
  type Polyline,
  type WritingAction,
  type WritingOutcome,
} from "../../src/writing/index.ts";
import { getStrokes } from "./fixtures.ts";

const { kanji, traced } = getStrokes("十");

function createDrawAction(points: Polyline, isMultiTouch = false): WritingAction {
  return { type: "draw", points, isMultiTouch };
}

function applyActions(...actions: WritingAction[]) {
  return actions.reduce(reduceExercise, createExercise({ kanji, hasGuide: true }));
}

const first = createDrawAction(traced[0]);
const second = createDrawAction(traced[1]);
const restart: WritingAction = { type: "restart" };

describe("a writing exercise", () => {
  it("has no result until a miss or a finished attempt", () => {
    expect(applyActions(first).result).toBeNull();
  });

  it("passes when every stroke is right", () => {
    expect(applyActions(first, second).result).toBe("pass");
  });

  it("keeps the reason for a miss, and expects the same stroke again", () => {
    expect(applyActions(second).attempt).toMatchObject({ accepted: [], miss: { reason: "later" } });
  });

  it("can be finished after a miss, as a fail", () => {
    const exercise = applyActions(second, first, second);
    expect([isAttemptComplete(exercise), exercise.result]).toEqual([true, "fail"]);
  });

  it("passes on a clean attempt after a failed one", () => {
    expect(applyActions(second, restart, first, second).result).toBe("pass");
  });

  it("keeps a pass when a later attempt has a miss", () => {
    expect(applyActions(first, second, restart, second).result).toBe("pass");
  });

  it.each([
    [2, "missed"],
    [3, "demonstrating"],
    [4, "missed"],
    [6, "demonstrating"],
  ])("after %i misses has the status %s", (missCount, status) => {
    expect(applyActions(...Array(missCount).fill(second)).attempt.status).toBe(status);
  });

  it("resumes where it was after a demonstration", () => {
    const { attempt } = applyActions(
      first,
      { type: "startDemonstration" },
      { type: "endDemonstration" },
    );
    expect(attempt).toMatchObject({ accepted: [traced[0]], missCount: 0, status: "ready" });
  });

  it("accepts a stroke that interrupts a demonstration", () => {
    expect(applyActions({ type: "startDemonstration" }, first).attempt.status).toBe("accepted");
  });

  it("does not count a tap as a miss", () => {
    expect(applyActions(createDrawAction([{ x: 5, y: 5 }]), first, second).result).toBe("pass");
  });

  it("does not count a two-finger gesture as a miss", () => {
    expect(applyActions(createDrawAction(traced[1], true), first, second).result).toBe("pass");
  });

  it("ignores strokes after the last one", () => {
    expect(applyActions(first, second, first)).toEqual(applyActions(first, second));
  });
});

describe("the outcome of an exercise", () => {
  const showGuide: WritingAction = { type: "showGuide" };

  function writeFromMemory(actions: WritingAction[], outcome?: WritingOutcome) {
    return actions.reduce(reduceExercise, createExercise({ kanji, hasGuide: false, outcome }));
  }

  it("is undefined before a miss or a finished attempt", () => {
    expect(getWritingOutcome(writeFromMemory([first, restart]))).toBeUndefined();
  });

  it.each([
    ["pass", [first, second]],
    ["fail", [second]],
  ])("leaves remembered out of a traced %s", (result, actions) => {
    expect(getWritingOutcome(applyActions(...actions))).toEqual({ result });
  });

  it.each<[string, WritingAction[], string, boolean | undefined]>([
    ["a clean first attempt", [first, second], "pass", true],
    ["a miss after a clean first attempt", [first, second, restart, second], "pass", true],
    ["the guide after a clean first attempt", [first, second, showGuide], "pass", true],
    ["a miss", [second], "fail", false],
    ["the guide", [showGuide], "fail", false],
    ["a demonstration", [{ type: "startDemonstration" }], "fail", false],
    ["a clean attempt after a miss", [second, restart, first, second], "pass", false],
    ["a clean attempt after starting over", [first, restart, first, second], "pass", undefined],
    ["a miss after starting over", [first, restart, second], "fail", false],
    ["tracing the guide", [showGuide, first, second], "pass", false],
  ])("from memory, reflects %s", (_name, actions, result, remembered) => {
    expect(getWritingOutcome(writeFromMemory(actions))).toEqual({ result, remembered });
  });

  it("clears the ink when the guide is shown", () => {
    expect(writeFromMemory([first, showGuide])).toMatchObject({
      hasGuide: true,
      attempt: { accepted: [] },
    });
  });

  it("does not count a resumed failure as remembered", () => {
    const failure: WritingOutcome = { result: "fail", remembered: false, mistakenForId: "丁" };
    const outcome = getWritingOutcome(writeFromMemory([first, second], failure));
    expect(outcome).toEqual({ ...failure, result: "pass" });
  });

  it("keeps a resumed pass after a miss", () => {
    const pass: WritingOutcome = { result: "pass", remembered: true };
    expect(getWritingOutcome(writeFromMemory([second], pass))).toEqual(pass);
  });
});
