import { REVIEW_RULES, type Kanji, type WritingOutcome } from "@sumizora/core";

import { TextButton } from "@/components/ui/TextButton";

import { AttemptButtons } from "./AttemptButtons";
import { getFeedback } from "./feedback";
import { StrokeProgress } from "./StrokeProgress";
import { useWritingExercise } from "./useWritingExercise";
import { WritingCanvas } from "./WritingCanvas";
import { WritingLayout } from "./WritingLayout";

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
  const { kanji, result, attempt, isClean } = writing;
  const exitLabel = result ? { pass: "Continue", fail: "Move on" }[result] : "Skip";

  return (
    <WritingLayout
      kanji={kanji}
      caption="Write"
      cornerAction={!writing.isComplete && <TextButton label={exitLabel} onPress={onContinue} />}
      renderCanvas={(size) => <WritingCanvas kanji={kanji} writing={writing} size={size} />}
      progress={
        <StrokeProgress writtenCount={attempt.accepted.length} strokeCount={kanji.strokeCount} />
      }
      feedback={getFeedback(writing)}
      earnedXp={isClean ? REVIEW_RULES.writing.xp.pass : undefined}
      buttons={<AttemptButtons writing={writing} exitLabel={exitLabel} onExit={onContinue} />}
    />
  );
}
