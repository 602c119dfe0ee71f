import { isDue, type CardOfKind, type ItemState, type Kanji } from "@sumizora/core";
import { Text, useWindowDimensions } from "react-native";

import { KanjiFigure } from "@/components/kanji/KanjiFigure";
import { ReadingsText } from "@/components/kanji/ReadingsText";
import { SpokenRow } from "@/components/kanji/SpokenRow";
import { WordText } from "@/components/kanji/WordText";
import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/ListCard";
import { FONT_FAMILIES } from "@/constants/typography";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useNow } from "@/hooks/useCalendar";
import { useProgress } from "@/hooks/useProgress";
import { useTheme } from "@/hooks/useTheme";

import { CardLayout } from "./CardLayout";
import { FigureCard } from "./FigureCard";
import { MeaningBlock } from "./MeaningBlock";
import { openItemSheet } from "./open-item-sheet";
import { StoryCard } from "./StoryCard";
import { useRecallActions } from "./useRecallActions";

const MAX_FIGURE_SIZE = 210;
const FIGURE_HEIGHT_SHARE = 0.22;

/** The font's line is 1.448 em high, and this keeps it within the figure's box. */
const PRINT_SIZE_RATIO = 0.69;

const GRADING_NOTE = "Grade yourself. Forgot only brings it back sooner.";

interface RecallCardProps {
  card: CardOfKind<"recall">;
  kanji: Kanji;
}

export function RecallCard({ card, kanji }: RecallCardProps) {
  const { isRevealed, actions } = useRecallActions(card);
  const { itemStates } = useProgress();
  const now = useNow();
  const figureSize = Math.min(MAX_FIGURE_SIZE, FIGURE_HEIGHT_SHARE * useWindowDimensions().height);
  useAnnouncement(isRevealed ? kanji.keyword : undefined);

  const hasGraded = [...itemStates.values()].some((state) => state.recallPasses + state.lapses > 0);
  const readings = kanji.mainReadings.map(({ text }) => text);
  const [word] = kanji.words;

  return (
    <CardLayout actions={actions} note={isRevealed && !hasGraded ? GRADING_NOTE : undefined}>
      <FigureCard
        kanji={kanji}
        caption="What does it mean?"
        badge={getBadge(card, itemStates.get(kanji.id), now)}
        isExpanded={!isRevealed}
      >
        {card.isPrinted && !isRevealed ? (
          <PrintedKanji kanji={kanji} size={figureSize} />
        ) : (
          <KanjiFigure kanji={kanji} size={figureSize} isPlain={!isRevealed} />
        )}
        {isRevealed ? (
          <MeaningBlock kanji={kanji} onPressPart={openItemSheet}>
            {readings.length > 0 && <ReadingsText readings={readings} align="center" />}
          </MeaningBlock>
        ) : (
          <AppText variant="callout" color="muted" align="center">
            {kanji.componentIds.length > 0
              ? "Find its parts, then recall the story."
              : "Let its shape bring back the story."}
          </AppText>
        )}
      </FigureCard>
      {isRevealed && word && (
        <ListCard>
          <SpokenRow speechText={word.speechText}>
            <WordText word={word} />
          </SpokenRow>
        </ListCard>
      )}
      {isRevealed && <StoryCard kanji={kanji} />}
    </CardLayout>
  );
}

function PrintedKanji({ kanji, size }: { kanji: Kanji; size: number }) {
  const { colors } = useTheme();
  const font = { fontFamily: FONT_FAMILIES.japanese, fontSize: PRINT_SIZE_RATIO * size };
  return (
    <Text
      allowFontScaling={false}
      accessibilityLanguage="ja"
      style={{ ...font, lineHeight: size, color: colors.text }}
    >
      {kanji.id}
    </Text>
  );
}

function getBadge({ role }: CardOfKind<"recall">, state: ItemState | undefined, now: number) {
  if (role === "repeat") return "Once more";
  return !role && state && !isDue(state, now) ? "Practice" : undefined;
}
