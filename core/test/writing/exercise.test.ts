import { describe, expect, it } from "vitest";

import {
  createExercise,
  isAttemptComplete,
  reduceExercise,
  type Polyline,
  type WritingAction,
} from "../../src/writing/index.ts";
import { getStrokes } from "./fixtures.ts";

const { paths, traced } = getStrokes("十");

function createDrawAction(points: Polyline, isMultiTouch = false): WritingAction {
  return { type: "draw", points, isMultiTouch };
}

function applyActions(...actions: WritingAction[]) {
  return actions.reduce(reduceExercise, createExercise({ strokes: paths, hasGuide: true }));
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
