import type { Kanji } from "@sumizora/core";

import { WritingCard } from "@/components/writing/WritingCard";
import { useStudyService } from "@/hooks/useStudyService";

interface SessionWritingCardProps {
  kanji: Kanji;
  getElapsedMs: () => number;
}

export function SessionWritingCard({ kanji, getElapsedMs }: SessionWritingCardProps) {
  const { answerCard, setPendingAnswer, skipCard } = useStudyService();
  return (
    <WritingCard
      kanji={kanji}
      onResult={(result) => setPendingAnswer({ result, durationMs: getElapsedMs() })}
      onFinish={(result) => answerCard({ result, durationMs: getElapsedMs() })}
      onSkip={skipCard}
    />
  );
}
