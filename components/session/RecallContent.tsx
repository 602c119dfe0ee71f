import type { Kanji } from "@sumizora/core";
import { useWindowDimensions } from "react-native";

import { KanjiFigure } from "@/components/kanji/KanjiFigure";
import { ReadingsText } from "@/components/kanji/ReadingsText";
import { AppText } from "@/components/ui/AppText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useStudyService } from "@/hooks/useStudyService";

import { FigureCard } from "./FigureCard";
import { MeaningBlock } from "./MeaningBlock";
import { StoryCard } from "./StoryCard";

const MAX_FIGURE_SIZE = 210;
const FIGURE_HEIGHT_SHARE = 0.25;

interface RecallContentProps {
  kanji: Kanji;
  isRevealed: boolean;
  onOpenItem: (id: string) => void;
}

export function RecallContent({ kanji, isRevealed, onOpenItem }: RecallContentProps) {
  const { isPracticeItem } = useStudyService();
  const { height } = useWindowDimensions();
  useAnnouncement(isRevealed ? kanji.keyword : undefined);
  const mainReadings = [
    ...kanji.onReadings.slice(0, kanji.mainOnReadingCount),
    ...kanji.kunReadings.slice(0, kanji.mainKunReadingCount),
  ];

  return (
    <>
      <FigureCard
        kanji={kanji}
        caption="What does it mean?"
        badge={isPracticeItem(kanji.id) ? "Practice" : undefined}
        isExpanded={!isRevealed}
      >
        <KanjiFigure
          kanji={kanji}
          size={Math.min(MAX_FIGURE_SIZE, FIGURE_HEIGHT_SHARE * height)}
          isPlain={!isRevealed}
        />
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
    </>
  );
}
