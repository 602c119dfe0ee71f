import { REVIEW_XP, type Kanji, type ReviewResult } from "@sumizora/core";
import { useCallback } from "react";

import { TextButton } from "@/components/ui/TextButton";
import { useWritingExercise } from "@/hooks/useWritingExercise";

import { AttemptButtons } from "./AttemptButtons";
import { getFeedback } from "./feedback";
import { StrokeProgress } from "./StrokeProgress";
import { WritingCanvas } from "./WritingCanvas";
import { WritingLayout } from "./WritingLayout";

interface WritingCardProps {
  kanji: Kanji;
  initialResult?: ReviewResult;
  /** Reports the result so far, which is what counts if the session ends on this card. */
  onResult: (result: ReviewResult) => void;
  onFinish: (result: ReviewResult) => void;
  /** The learner left before there was a result. */
  onSkip: () => void;
}

/** A session's writing card. Needs a new key for each kanji. */
export function WritingCard({ kanji, onFinish, onSkip, ...resultProps }: WritingCardProps) {
  const { writing, deferredWriting } = useWritingExercise({
    strokes: kanji.strokes,
    hasGuide: true,
    ...resultProps,
  });
  const { result, attempt, isClean } = writing;
  const exitLabel = result ? { pass: "Continue", fail: "Move on" }[result] : "Skip";
  const exitCard = useCallback(
    () => (result ? onFinish(result) : onSkip()),
    [result, onFinish, onSkip],
  );

  return (
    <WritingLayout
      kanji={kanji}
      caption="Write"
      cornerAction={
        !deferredWriting.isComplete && <TextButton label={exitLabel} onPress={exitCard} />
      }
      renderCanvas={(size) => <WritingCanvas kanji={kanji} writing={deferredWriting} size={size} />}
      progress={
        <StrokeProgress writtenCount={attempt.accepted.length} strokeCount={kanji.strokeCount} />
      }
      feedback={getFeedback(writing)}
      earnedXp={isClean ? REVIEW_XP.writing.pass : undefined}
      buttons={<AttemptButtons writing={deferredWriting} exitLabel={exitLabel} onExit={exitCard} />}
    />
  );
}
