import type { ReviewResult } from "../contract/reviews.ts";
import { checkUnguidedStroke } from "./alignment.ts";
import { checkStroke } from "./check-stroke.ts";
import type { Polyline } from "./polyline.ts";
import type { MissReason } from "./verdict.ts";

const MISSES_PER_DEMONSTRATION = 3;

/** One try at the whole kanji. */
interface WritingAttempt {
  accepted: readonly Polyline[];
  missCount: number;
  /** The latest miss on the stroke that is now expected. */
  miss: { reason: MissReason; points: Polyline } | null;
  /** What happened last. "demonstrating" lasts while the whole animation plays. */
  status: "ready" | "accepted" | "missed" | "tapped" | "demonstrating";
}

/** Any number of attempts at one kanji. */
interface WritingExercise {
  strokes: readonly string[];
  hasGuide: boolean;
  attempt: WritingAttempt;
  /** "pass" once any attempt is completed without a miss; until then, "fail" after any miss. */
  result: ReviewResult | null;
}

export type WritingAction =
  /** `isMultiTouch` marks a stroke during which a second finger also moved. */
  | { type: "draw"; points: Polyline; isMultiTouch: boolean }
  | { type: "restart" }
  | { type: "startDemonstration" }
  | { type: "endDemonstration" };

const EMPTY_ATTEMPT: WritingAttempt = { accepted: [], missCount: 0, miss: null, status: "ready" };

export interface ExerciseOptions extends Pick<WritingExercise, "strokes" | "hasGuide"> {
  /** The result of earlier attempts, when an exercise is resumed. */
  initialResult?: ReviewResult;
}

export function createExercise({ initialResult, ...options }: ExerciseOptions): WritingExercise {
  return { ...options, attempt: EMPTY_ATTEMPT, result: initialResult ?? null };
}

export function isAttemptComplete({ attempt, strokes }: WritingExercise): boolean {
  return attempt.accepted.length === strokes.length;
}

export function reduceExercise(exercise: WritingExercise, action: WritingAction): WritingExercise {
  switch (action.type) {
    case "draw":
      return applyStroke(exercise, action.points, action.isMultiTouch);
    case "restart":
      return updateAttempt(exercise, EMPTY_ATTEMPT);
    case "startDemonstration":
      return updateAttempt(exercise, { status: "demonstrating" });
    case "endDemonstration":
      if (exercise.attempt.status !== "demonstrating") return exercise;
      return updateAttempt(exercise, { status: "ready" });
  }
}

function updateAttempt(
  exercise: WritingExercise,
  changes: Partial<WritingAttempt>,
): WritingExercise {
  return { ...exercise, attempt: { ...exercise.attempt, ...changes } };
}

function applyStroke(
  exercise: WritingExercise,
  points: Polyline,
  isMultiTouch: boolean,
): WritingExercise {
  if (isAttemptComplete(exercise)) return exercise;
  const { accepted } = exercise.attempt;
  const check = exercise.hasGuide ? checkStroke : checkUnguidedStroke;
  const verdict = check(exercise.strokes, accepted.length, points, accepted);

  if (verdict.ok) return acceptStroke(exercise, points);
  if (isMultiTouch) return exercise;
  if (verdict.reason === "tap") return updateAttempt(exercise, { status: "tapped" });
  return recordMiss(exercise, { reason: verdict.reason, points });
}

function acceptStroke(exercise: WritingExercise, points: Polyline): WritingExercise {
  const accepted = [...exercise.attempt.accepted, points];
  const next = updateAttempt(exercise, { accepted, miss: null, status: "accepted" });
  return isAttemptComplete(next) && next.attempt.missCount === 0
    ? { ...next, result: "pass" }
    : next;
}

function recordMiss(exercise: WritingExercise, miss: WritingAttempt["miss"]): WritingExercise {
  const missCount = exercise.attempt.missCount + 1;
  const status = missCount % MISSES_PER_DEMONSTRATION === 0 ? "demonstrating" : "missed";
  return {
    ...updateAttempt(exercise, { missCount, miss, status }),
    result: exercise.result ?? "fail",
  };
}
