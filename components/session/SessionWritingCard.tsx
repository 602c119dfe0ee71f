import type { CardOfKind, Kanji } from "@sumizora/core";

import { WritingCard } from "@/components/writing/WritingCard";
import { useForegroundTimer } from "@/hooks/useForegroundTimer";
import { useStudyState } from "@/hooks/useStudyState";
import { useUserServices } from "@/hooks/useUserServices";

interface SessionWritingCardProps {
  card: CardOfKind<"writing">;
  kanji: Kanji;
}

export function SessionWritingCard({ card, kanji }: SessionWritingCardProps) {
  const { reportWriting, leaveCard } = useUserServices().study;
  const storedAnswer = useStudyState(({ session }) => session?.writing?.answer);
  const getElapsedMs = useForegroundTimer();

  return (
    <WritingCard
      kanji={kanji}
      hasGuide={card.hasGuide}
      outcome={storedAnswer}
      onOutcome={(outcome) => reportWriting({ ...outcome, durationMs: getElapsedMs() })}
      onContinue={() => leaveCard(getElapsedMs())}
    />
  );
}
