import type { Kanji } from "@sumizora/core";

import { WritingCard } from "@/components/writing/WritingCard";
import { useForegroundTimer } from "@/hooks/useForegroundTimer";
import { useStudyService } from "@/hooks/useStudyService";

export function SessionWritingCard({ kanji }: { kanji: Kanji }) {
  const { answerCard, setPendingAnswer, skipCard } = useStudyService();
  const getElapsedMs = useForegroundTimer();
  return (
    <WritingCard
      kanji={kanji}
      onResult={(result) => setPendingAnswer({ result, durationMs: getElapsedMs() })}
      onFinish={(result) => answerCard({ result, durationMs: getElapsedMs() })}
      onSkip={skipCard}
    />
  );
}
