import type { Kanji } from "@sumizora/core";
import { useState } from "react";

import { AttemptButtons } from "./AttemptButtons";
import { getFeedback } from "./feedback";
import { StrokeProgress } from "./StrokeProgress";
import { useWritingExercise } from "./useWritingExercise";
import { WritingCanvas } from "./WritingCanvas";
import { WritingLayout } from "./WritingLayout";

interface WriteStepProps {
  kanji: Kanji;
  hasGuide: boolean;
  /** Returns the XP that the pass earned, if any. */
  onPass: () => number | undefined;
  exitLabel: string;
  onExit: () => void;
}

/** Tracing, or writing from memory. Needs a new key when `hasGuide` changes. */
export function WriteStep({ kanji, hasGuide, onPass, ...exitProps }: WriteStepProps) {
  const [earnedXp, setEarnedXp] = useState<number>();
  const writing = useWritingExercise({
    kanji,
    hasGuide,
    onOutcome: ({ result }) => {
      if (result === "pass") setEarnedXp(onPass());
    },
  });
  // Another clean attempt earns nothing more.
  if (earnedXp !== undefined && !writing.isClean) setEarnedXp(undefined);
  const writtenCount = writing.attempt.accepted.length;

  return (
    <WritingLayout
      kanji={kanji}
      renderCanvas={(size) => (
        <WritingCanvas kanji={kanji} writing={writing} size={size} showsEveryStart={hasGuide} />
      )}
      progress={
        hasGuide && <StrokeProgress writtenCount={writtenCount} strokeCount={kanji.strokeCount} />
      }
      feedback={getFeedback(writing)}
      earnedXp={earnedXp}
      buttons={<AttemptButtons writing={writing} {...exitProps} />}
    />
  );
}
