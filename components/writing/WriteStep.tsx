import type { Kanji, WritingOutcome } from "@sumizora/core";
import { useState } from "react";

import { ExerciseView } from "./ExerciseView";
import { useWritingExercise } from "./useWritingExercise";

interface WriteStepProps {
  kanji: Kanji;
  hasGuide: boolean;
  /** Returns the XP that the outcome earned, if any. */
  recordOutcome: (outcome: WritingOutcome) => number | undefined;
  exitLabel: string;
  onExit: () => void;
}

/** Tracing, or writing from memory. Needs a new key when `hasGuide` changes. */
export function WriteStep({ kanji, hasGuide, recordOutcome, ...exitProps }: WriteStepProps) {
  const [earnedXp, setEarnedXp] = useState<number>();
  const writing = useWritingExercise({
    kanji,
    hasGuide,
    onOutcome: (outcome) => setEarnedXp(recordOutcome(outcome)),
  });
  return <ExerciseView writing={writing} isIntroduction passXp={earnedXp} {...exitProps} />;
}
