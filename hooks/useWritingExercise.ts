import {
  createExercise,
  isAttemptComplete,
  reduceExercise,
  type ExerciseOptions,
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

interface WritingExerciseOptions extends ExerciseOptions {
  /** Called with "fail" at the first miss, and with "pass" at the first clean attempt. */
  onResult: (result: ReviewResult) => void;
}

export type WritingController = ReturnType<typeof useWritingExercise>["writing"];

/**
 * `writing` gives the verdict at once. `deferredWriting` follows after that frame, for the views
 * that are slow to update. Only `onResult` is read after the mount.
 */
export function useWritingExercise({ onResult, ...options }: WritingExerciseOptions) {
  const [exercise, dispatch] = useReducer(reduceExercise, options, createExercise);
  const { attempt } = exercise;
  const isComplete = isAttemptComplete(exercise);
  const isClean = isComplete && attempt.missCount === 0;
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    if (attempt.missCount > 0) playMissHaptic();
  }, [attempt.missCount]);

  useEffect(() => {
    if (isClean) playSuccessHaptic();
  }, [isClean]);

  // Stable, so that a verdict does not rebuild the gesture.
  const actions = useMemo(() => createActions(dispatch), []);
  const writing = useMemo(
    () => ({ ...exercise, isComplete, isClean, actions }),
    [exercise, isComplete, isClean, actions],
  );
  const deferredWriting = useDeferredValue(writing);

  useEffect(() => {
    if (deferredWriting.result) reportResult(deferredWriting.result);
  }, [deferredWriting.result]);

  return { writing, deferredWriting };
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
