import type { Kanji, ReviewResult } from "@sumizora/core";
import { useEffect, useState } from "react";

import { WritingCard } from "@/components/writing/WritingCard";
import { useIsVisible } from "@/hooks/useIsVisible";
import { useStudyService } from "@/hooks/useStudyService";
import { getCurrentCard, getWritingResult } from "@/services/study/session-state";

interface SessionWritingCardProps {
  kanji: Kanji;
  getElapsedMs: () => number;
}

export function SessionWritingCard({ kanji, getElapsedMs }: SessionWritingCardProps) {
  const { store, answerCard, skipCard } = useStudyService();
  const [latestResult, setLatestResult] = useState(() => {
    const { session } = store.getState();
    const isCurrent = session && getCurrentCard(session)?.kanjiId === kanji.id;
    return isCurrent ? getWritingResult(session) : undefined;
  });
  return (
    <>
      <WritingCard
        kanji={kanji}
        initialResult={latestResult}
        onResult={setLatestResult}
        onFinish={(result) => answerCard({ result, durationMs: getElapsedMs() })}
        onSkip={skipCard}
      />
      {latestResult && <ResultReporter result={latestResult} getElapsedMs={getElapsedMs} />}
    </>
  );
}

interface ResultReporterProps extends Pick<SessionWritingCardProps, "getElapsedMs"> {
  result: ReviewResult;
}

/** Saves `result` whenever its card is the current one: Undo hides the card but keeps its state. */
function ResultReporter({ result, getElapsedMs }: ResultReporterProps) {
  const { reportWriting } = useStudyService();
  const isVisible = useIsVisible();
  useEffect(() => {
    if (isVisible) reportWriting({ result, durationMs: getElapsedMs() });
  }, [getElapsedMs, isVisible, result, reportWriting]);
  return null;
}
