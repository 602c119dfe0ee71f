import type { Kanji, ReviewResult } from "@sumizora/core";
import { useEffect, useState } from "react";

import { WritingCard } from "@/components/writing/WritingCard";
import { useIsVisible } from "@/hooks/useIsVisible";
import { useStudyService } from "@/hooks/useStudyService";
import { getPendingResult } from "@/services/study/session-state";

interface SessionWritingCardProps {
  kanji: Kanji;
  getElapsedMs: () => number;
}

export function SessionWritingCard({ kanji, getElapsedMs }: SessionWritingCardProps) {
  const { store, answerCard, skipCard } = useStudyService();
  const [pendingResult, setPendingResult] = useState(() =>
    getPendingResult(store.getState().session, kanji.id),
  );
  return (
    <>
      <WritingCard
        kanji={kanji}
        initialResult={pendingResult}
        onResult={setPendingResult}
        onFinish={(result) => answerCard({ result, durationMs: getElapsedMs() })}
        onSkip={skipCard}
      />
      {pendingResult && <PendingAnswer result={pendingResult} getElapsedMs={getElapsedMs} />}
    </>
  );
}

interface PendingAnswerProps extends Pick<SessionWritingCardProps, "getElapsedMs"> {
  result: ReviewResult;
}

/** Saves `result` whenever its card is the current one: Undo hides the card but keeps its state. */
function PendingAnswer({ result, getElapsedMs }: PendingAnswerProps) {
  const { setPendingAnswer } = useStudyService();
  const isVisible = useIsVisible();
  useEffect(() => {
    if (isVisible) setPendingAnswer({ result, durationMs: getElapsedMs() });
  }, [getElapsedMs, isVisible, result, setPendingAnswer]);
  return null;
}
