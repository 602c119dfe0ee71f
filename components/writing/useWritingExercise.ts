import {
  createExercise,
  getWritingOutcome,
  isAttemptClean,
  isAttemptComplete,
  reduceExercise,
  type ExerciseOptions,
  type Point,
  type WritingAction,
  type WritingOutcome,
} from "@sumizora/core";
import { useRef, useState } from "react";
import { shallow } from "zustand/shallow";

import { playMissHaptic, playSuccessHaptic } from "@/services/haptics";

interface WritingExerciseOptions extends ExerciseOptions {
  onOutcome: (outcome: WritingOutcome) => void;
}

export type WritingController = ReturnType<typeof useWritingExercise>;

/** Only `onOutcome` is read after the mount. */
export function useWritingExercise({ onOutcome, ...options }: WritingExerciseOptions) {
  const [exercise, setExercise] = useState(() => createExercise(options));
  const [isFirstPass, setIsFirstPass] = useState(false);
  // Strokes come from the UI thread, so a second one can arrive before the first has rendered.
  const latestExercise = useRef(exercise);

  function dispatch(action: WritingAction): void {
    const previous = latestExercise.current;
    const next = reduceExercise(previous, action);
    if (next === previous) return;
    latestExercise.current = next;
    setExercise(next);
    setIsFirstPass(next.result === "pass" && previous.result !== "pass");

    const outcome = getWritingOutcome(next);
    if (outcome && !shallow(outcome, getWritingOutcome(previous))) onOutcome(outcome);
    if (next.attempt.missCount > previous.attempt.missCount) playMissHaptic();
    if (isAttemptClean(next) && !isAttemptClean(previous)) playSuccessHaptic();
  }

  return {
    ...exercise,
    isComplete: isAttemptComplete(exercise),
    isClean: isAttemptClean(exercise),
    isFirstPass,
    actions: {
      drawStroke: (points: Point[], isMultiTouch: boolean) =>
        dispatch({ type: "draw", points, isMultiTouch }),
      restartAttempt: () => dispatch({ type: "restart" }),
      showGuide: () => dispatch({ type: "showGuide" }),
      startDemonstration: () => dispatch({ type: "startDemonstration" }),
      endDemonstration: () => dispatch({ type: "endDemonstration" }),
    },
  };
}
