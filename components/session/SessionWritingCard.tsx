import type { Kanji, WritingOutcome } from "@sumizora/core";
import { useState } from "react";

import { WritingCard } from "@/components/writing/WritingCard";
import { useStudyService } from "@/hooks/useStudyService";
import { getCurrentCard, getWritingResult } from "@/services/study/session-state";

interface SessionWritingCardProps {
  kanji: Kanji;
  getElapsedMs: () => number;
}

export function SessionWritingCard({ kanji, getElapsedMs }: SessionWritingCardProps) {
  const { store, answerCard, reportWriting, skipCard } = useStudyService();
  const [result, setResult] = useState(() => {
    const { session } = store.getState();
    const isCurrent = session && getCurrentCard(session)?.kanjiId === kanji.id;
    return isCurrent ? getWritingResult(session) : undefined;
  });

  function saveOutcome(outcome: WritingOutcome): void {
    setResult(outcome.result);
    reportWriting({ result: outcome.result, durationMs: getElapsedMs() });
  }

  return (
    <WritingCard
      kanji={kanji}
      hasGuide
      outcome={result && { result }}
      onOutcome={saveOutcome}
      onContinue={() => (result ? answerCard({ result, durationMs: getElapsedMs() }) : skipCard())}
    />
  );
}
