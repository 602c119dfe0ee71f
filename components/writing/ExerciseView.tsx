import { useState, type ReactNode } from "react";

import { AttemptButtons } from "./AttemptButtons";
import { ConfusionCard } from "./ConfusionCard";
import { getInstruction, getVerdictFeedback } from "./feedback";
import { FeedbackCard } from "./FeedbackCard";
import { PartsHint } from "./PartsHint";
import { StrokeProgress } from "./StrokeProgress";
import type { WritingController } from "./useWritingExercise";
import { WritingCanvas } from "./WritingCanvas";
import { WritingLayout } from "./WritingLayout";
import { WritingPrompt } from "./WritingPrompt";

interface ExerciseViewProps {
  writing: WritingController;
  caption?: string;
  cornerAction?: ReactNode;
  /** Explains tracing, and marks where every stroke starts. */
  isIntroduction: boolean;
  /** Shown with the attempt that first passes. */
  passXp?: number;
  exitLabel: string;
  onExit: () => void;
}

export function ExerciseView(props: ExerciseViewProps) {
  const { writing, caption, cornerAction, passXp, exitLabel, onExit } = props;
  const { kanji, hasGuide, attempt } = writing;
  const { confusion } = attempt;
  const [attemptAtHint, setAttemptAtHint] = useState<typeof attempt>();
  const isIntroduction = props.isIntroduction && hasGuide;
  const verdict = getVerdictFeedback(writing);
  const canNameParts = kanji.parts.length > 0 && !attemptAtHint;
  // Each stroke replaces `attempt`, so the hint hides only the verdict that preceded it.
  const showsParts = attemptAtHint && !hasGuide && (!verdict || attempt === attemptAtHint);

  return (
    <WritingLayout
      prompt={
        <WritingPrompt
          kanji={kanji}
          caption={caption}
          cornerAction={cornerAction}
          isFromMemory={writing.isFromMemory}
        />
      }
      renderCanvas={(size) =>
        confusion ? (
          <ConfusionCard kanji={kanji} confusion={confusion} size={size} />
        ) : (
          <WritingCanvas writing={writing} size={size} showsEveryStart={isIntroduction} />
        )
      }
      buttons={
        <AttemptButtons
          writing={writing}
          onNameParts={canNameParts ? () => setAttemptAtHint(attempt) : undefined}
          exitLabel={exitLabel}
          onExit={onExit}
        />
      }
    >
      {hasGuide && !confusion && (
        <StrokeProgress writtenCount={attempt.accepted.length} strokeCount={kanji.strokeCount} />
      )}
      {showsParts ? (
        <PartsHint kanji={kanji} />
      ) : (
        <FeedbackCard
          feedback={verdict ?? getInstruction(writing, isIntroduction)}
          earnedXp={writing.isFirstPass ? passXp : undefined}
          canGrow={confusion !== null}
        />
      )}
    </WritingLayout>
  );
}
