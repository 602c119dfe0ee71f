import type { Kanji } from "../catalogue/types.ts";
import type { ReviewResult } from "../contract/reviews.ts";
import { checkAttemptStroke } from "./check-attempt.ts";
import type { Polyline } from "./polyline.ts";
import type { Confusion } from "./rivals/find-confusion.ts";
import { getVariationFactors } from "./unguided/hand-variation.ts";
import type { MissReason } from "./verdict.ts";

const MISSES_PER_DEMONSTRATION = 3;

/** What a writing card has established so far. It is what counts if the learner leaves now. */
export interface WritingOutcome {
  /** "pass" once any attempt is clean; until then, "fail" after a miss or a look at the answer. */
  result: ReviewResult;
  /**
   * True for a clean first attempt with no guide, and false after a failure. Absent if the card
   * began with its guide, or was only started over.
   */
  remembered?: boolean;
  /** The first look-alike that the learner wrote in place of the kanji. */
  mistakenForId?: string;
}

/** One try at the whole kanji. */
interface WritingAttempt {
  accepted: readonly Polyline[];
  missCount: number;
  /** The latest miss on the stroke that is now expected. */
  miss: { reason: MissReason; points: Polyline } | null;
  /** Set when the finished drawing is another kanji, which ends the attempt. */
  confusion: Confusion | null;
  /** What happened last. "demonstrating" lasts while the whole animation plays. */
  status: "ready" | "accepted" | "missed" | "tapped" | "demonstrating";
}

/** Any number of attempts at one kanji. */
export interface WritingExercise extends Omit<WritingOutcome, "result"> {
  kanji: Kanji;
  hasGuide: boolean;
  /** Whether the exercise began without its guide. */
  isFromMemory: boolean;
  attempt: WritingAttempt;
  /** While this is null, `remembered` tells whether a pass would still count as remembering. */
  result: ReviewResult | null;
}

export type WritingAction =
  /** `isMultiTouch` marks a stroke during which a second finger also moved. */
  | { type: "draw"; points: Polyline; isMultiTouch: boolean }
  | { type: "restart" }
  | { type: "showGuide" }
  | { type: "startDemonstration" }
  | { type: "endDemonstration" };

const EMPTY_ATTEMPT: WritingAttempt = {
  accepted: [],
  missCount: 0,
  miss: null,
  confusion: null,
  status: "ready",
};

export interface ExerciseOptions extends Pick<WritingExercise, "kanji" | "hasGuide"> {
  /** The outcome of earlier attempts, when an exercise is resumed. */
  outcome?: WritingOutcome;
}

export function createExercise({ kanji, hasGuide, outcome }: ExerciseOptions): WritingExercise {
  // The slow part of the unguided check is cached now, so that no verdict waits for it.
  if (!hasGuide) getVariationFactors(kanji);
  const undecided = { result: null, remembered: hasGuide ? undefined : true };
  return {
    kanji,
    hasGuide,
    isFromMemory: !hasGuide,
    attempt: EMPTY_ATTEMPT,
    ...(outcome ?? undecided),
  };
}

export function getWritingOutcome(exercise: WritingExercise): WritingOutcome | undefined {
  const { result, remembered, mistakenForId } = exercise;
  return result ? { result, remembered, mistakenForId } : undefined;
}

export function isAttemptComplete({ attempt, kanji }: WritingExercise): boolean {
  return attempt.accepted.length === kanji.strokes.length || attempt.confusion !== null;
}

export function isAttemptClean(exercise: WritingExercise): boolean {
  return isAttemptComplete(exercise) && exercise.attempt.missCount === 0;
}

export function reduceExercise(exercise: WritingExercise, action: WritingAction): WritingExercise {
  switch (action.type) {
    case "draw":
      return applyStroke(exercise, action.points, action.isMultiTouch);
    case "restart":
      return restartAttempt(exercise);
    case "showGuide":
      // Ink in the learner's own frame would not lie on the guide, so the attempt starts again.
      return { ...recordFailure(exercise), hasGuide: true, attempt: EMPTY_ATTEMPT };
    case "startDemonstration":
      return updateAttempt(exercise.hasGuide ? exercise : recordFailure(exercise), {
        status: "demonstrating",
      });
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

function recordFailure(exercise: WritingExercise): WritingExercise {
  if (exercise.result) return exercise;
  return { ...exercise, result: "fail", remembered: exercise.isFromMemory ? false : undefined };
}

/** Starting over without a miss is neither remembering nor forgetting. */
function restartAttempt(exercise: WritingExercise): WritingExercise {
  const isFirstAttemptAbandoned = !exercise.result && exercise.attempt.accepted.length > 0;
  const remembered = isFirstAttemptAbandoned ? undefined : exercise.remembered;
  return { ...exercise, remembered, attempt: EMPTY_ATTEMPT };
}

function applyStroke(
  exercise: WritingExercise,
  points: Polyline,
  isMultiTouch: boolean,
): WritingExercise {
  if (isAttemptComplete(exercise)) return exercise;
  const { accepted } = exercise.attempt;
  const verdict = checkAttemptStroke(exercise, points, accepted);

  if (verdict.ok) return acceptStroke(exercise, points);
  if (isMultiTouch) return exercise;
  switch (verdict.reason) {
    case "tap":
      return updateAttempt(exercise, { status: "tapped" });
    case "otherKanji":
      return recordConfusion(exercise, verdict.confusion);
    case "swapped": {
      const rewound = updateAttempt(exercise, { accepted: accepted.slice(0, -1) });
      return recordMiss(rewound, { reason: verdict.reason, points });
    }
    default:
      return recordMiss(exercise, { reason: verdict.reason, points });
  }
}

function acceptStroke(exercise: WritingExercise, points: Polyline): WritingExercise {
  const accepted = [...exercise.attempt.accepted, points];
  const next = updateAttempt(exercise, { accepted, miss: null, status: "accepted" });
  return isAttemptClean(next) ? { ...next, result: "pass" } : next;
}

function recordMiss(exercise: WritingExercise, miss: WritingAttempt["miss"]): WritingExercise {
  const missCount = exercise.attempt.missCount + 1;
  const status = missCount % MISSES_PER_DEMONSTRATION === 0 ? "demonstrating" : "missed";
  return updateAttempt(recordFailure(exercise), { missCount, miss, status });
}

function recordConfusion(exercise: WritingExercise, confusion: Confusion): WritingExercise {
  const mistakenForId = exercise.mistakenForId ?? confusion.rivalId;
  const missCount = exercise.attempt.missCount + 1;
  return updateAttempt(
    { ...recordFailure(exercise), mistakenForId },
    { missCount, miss: null, confusion, status: "missed" },
  );
}
