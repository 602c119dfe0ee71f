import type { Kanji } from "@sumizora/core";

import { ReadingsCard } from "@/components/kanji/ReadingsCard";
import { TextButton } from "@/components/ui/TextButton";
import { useForegroundTimer } from "@/hooks/useForegroundTimer";
import { useSettings } from "@/hooks/useSettings";
import { useStudyService } from "@/hooks/useStudyService";

import { CardLayout } from "./CardLayout";
import { FigureCard } from "./FigureCard";
import { MeaningBlock } from "./MeaningBlock";
import { StoryCard } from "./StoryCard";

const EXAMPLE_WORD_COUNT = 1;

interface LessonCardProps {
  kanji: Kanji;
  onOpenItem: (id: string) => void;
}

export function LessonCard({ kanji, onOpenItem }: LessonCardProps) {
  const { answerCard, answerLessonAndWrite, markCardKnown } = useStudyService();
  const { writingEnabled } = useSettings().settings;
  const getElapsedMs = useForegroundTimer();

  return (
    <CardLayout
      actions={[
        {
          label: "Write it",
          variant: "secondary",
          icon: "brush",
          isHidden: !writingEnabled,
          onPress: () => answerLessonAndWrite({ result: "pass", durationMs: getElapsedMs() }),
        },
        {
          label: "Got it",
          keyName: "Space",
          onPress: () => answerCard({ result: "pass", durationMs: getElapsedMs() }),
        },
      ]}
    >
      <FigureCard
        kanji={kanji}
        caption={kanji.isRadical ? "New part" : "New kanji"}
        size={140}
        animation="intro"
      >
        <MeaningBlock kanji={kanji} onPressPart={onOpenItem} />
      </FigureCard>
      <StoryCard kanji={kanji} note={kanji.formNote} />
      <ReadingsCard kanji={kanji} words={kanji.words.slice(0, EXAMPLE_WORD_COUNT)} />
      <TextButton label="I already know this" onPress={markCardKnown} />
    </CardLayout>
  );
}
