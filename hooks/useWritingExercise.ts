import {
  createExercise,
  isAttemptComplete,
  reduceExercise,
  type Point,
  type ReviewResult,
  type WritingAction,
} from "@sumizora/core";
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useReducer,
  type Dispatch,
} from "react";

import { playMissHaptic, playSuccessHaptic } from "@/services/haptics";

interface WritingExerciseOptions {
  strokes: readonly string[];
  hasGuide: boolean;
  /** Called with "fail" at the first miss, and with "pass" at the first clean attempt. */
  onResult: (result: ReviewResult) => void;
}

export type WritingController = ReturnType<typeof useWritingExercise>;

/** `strokes` and `hasGuide` are read on mount: change the caller's key to change them. */
export function useWritingExercise({ onResult, ...options }: WritingExerciseOptions) {
  const [exercise, dispatch] = useReducer(reduceExercise, options, createExercise);
  const { result, attempt } = exercise;
  const isComplete = isAttemptComplete(exercise);
  const isClean = isComplete && attempt.missCount === 0;
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    if (attempt.missCount > 0) playMissHaptic();
  }, [attempt.missCount]);

  useEffect(() => {
    if (isClean) playSuccessHaptic();
  }, [isClean]);

  // The verdict is painted before the result is saved.
  const paintedResult = useDeferredValue(result);
  useEffect(() => {
    if (paintedResult) reportResult(paintedResult);
  }, [paintedResult]);

  // Stable, so that a verdict renders neither the buttons nor the gesture again.
  const actions = useMemo(() => createActions(dispatch), []);
  return { ...exercise, isComplete, isClean, actions };
}

function createActions(dispatch: Dispatch<WritingAction>) {
  return {
    drawStroke: (points: Point[], isMultiTouch: boolean) =>
      dispatch({ type: "draw", points, isMultiTouch }),
    restartAttempt: () => dispatch({ type: "restart" }),
    startDemonstration: () => dispatch({ type: "startDemonstration" }),
    endDemonstration: () => dispatch({ type: "endDemonstration" }),
  };
}
