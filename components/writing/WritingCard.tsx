import { REVIEW_RULES, type Kanji, type WritingOutcome } from "@sumizora/core";
import { useState } from "react";

import { TextButton } from "@/components/ui/TextButton";
import { useProgress } from "@/hooks/useProgress";

import { ExerciseView } from "./ExerciseView";
import { useWritingExercise } from "./useWritingExercise";

const EXIT_LABELS = { pass: "Continue", fail: "Move on" };

interface WritingCardProps {
  kanji: Kanji;
  hasGuide: boolean;
  /** What the session has stored for this card. */
  outcome?: WritingOutcome;
  /** Called at each change of the outcome, which is what counts if the session ends on this card. */
  onOutcome: (outcome: WritingOutcome) => void;
  /** Skip, Move on or Continue. */
  onContinue: () => void;
}

/** A session's writing card. Needs a new key for each kanji. */
export function WritingCard({ onContinue, ...options }: WritingCardProps) {
  const writing = useWritingExercise(options);
  const { itemStates } = useProgress();
  const [isIntroduction] = useState(() =>
    [...itemStates.values()].every(({ writingPasses }) => writingPasses === 0),
  );
  const exitLabel = writing.result ? EXIT_LABELS[writing.result] : "Skip";

  return (
    <ExerciseView
      writing={writing}
      caption={writing.hasGuide ? "Write" : "Write from memory"}
      cornerAction={!writing.isComplete && <TextButton label={exitLabel} onPress={onContinue} />}
      isIntroduction={isIntroduction}
      passXp={REVIEW_RULES.writing.xp.pass}
      exitLabel={exitLabel}
      onExit={onContinue}
    />
  );
}
