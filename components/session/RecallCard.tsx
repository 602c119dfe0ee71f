import type { Kanji, ReviewResult } from "@sumizora/core";
import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { ReadingsText } from "@/components/kanji/ReadingsText";
import { AppText } from "@/components/ui/AppText";
import { useForegroundTimer } from "@/hooks/useForegroundTimer";
import { useStudyService } from "@/hooks/useStudyService";

import { CardLayout } from "./CardLayout";
import { FigureCard } from "./FigureCard";
import { MeaningBlock } from "./MeaningBlock";
import { StoryCard } from "./StoryCard";

const MAX_FIGURE_SIZE = 210;
const FIGURE_HEIGHT_SHARE = 0.25;

interface RecallCardProps {
  kanji: Kanji;
  isRevealed: boolean;
  onOpenItem: (id: string) => void;
}

export function RecallCard({ kanji, isRevealed, onOpenItem }: RecallCardProps) {
  const { answerCard, revealAnswer, isPracticeItem } = useStudyService();
  const [isPractice] = useState(() => isPracticeItem(kanji.id));
  const getElapsedMs = useForegroundTimer();
  const { height } = useWindowDimensions();

  const mainReadings = [
    ...kanji.onReadings.slice(0, kanji.mainOnReadingCount),
    ...kanji.kunReadings.slice(0, kanji.mainKunReadingCount),
  ];

  function gradeCard(result: ReviewResult): void {
    answerCard({ result, durationMs: getElapsedMs() });
  }

  return (
    <CardLayout
      actions={
        isRevealed
          ? [
              {
                label: "Forgot",
                keyName: "1",
                variant: "danger",
                onPress: () => gradeCard("fail"),
              },
              { label: "Knew it", keyName: "2", onPress: () => gradeCard("pass") },
            ]
          : [{ label: "Show answer", keyName: "Space", onPress: revealAnswer }]
      }
    >
      <FigureCard
        kanji={kanji}
        caption="What does it mean?"
        badge={isPractice ? "Practice" : undefined}
        size={Math.min(MAX_FIGURE_SIZE, FIGURE_HEIGHT_SHARE * height)}
        isPlain={!isRevealed}
        isExpanded={!isRevealed}
      >
        {isRevealed ? (
          <MeaningBlock kanji={kanji} onPressPart={onOpenItem}>
            {mainReadings.length > 0 && <ReadingsText readings={mainReadings} align="center" />}
          </MeaningBlock>
        ) : (
          <AppText variant="callout" color="muted" align="center">
            {kanji.componentIds.length > 0
              ? "Find its parts, then recall the story."
              : "Let its shape bring back the story."}
          </AppText>
        )}
      </FigureCard>
      {isRevealed && <StoryCard kanji={kanji} />}
    </CardLayout>
  );
}
