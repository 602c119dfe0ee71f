import type { Kanji } from "@sumizora/core";

import { ReadingsCard } from "@/components/kanji/ReadingsCard";
import { TextButton } from "@/components/ui/TextButton";
import { useStudyService } from "@/hooks/useStudyService";

import { FigureCard } from "./FigureCard";
import { IntroFigure } from "./IntroFigure";
import { MeaningBlock } from "./MeaningBlock";
import { StoryCard } from "./StoryCard";

interface LessonContentProps {
  kanji: Kanji;
  onOpenItem: (id: string) => void;
}

export function LessonContent({ kanji, onOpenItem }: LessonContentProps) {
  const { markCardKnown } = useStudyService();
  return (
    <>
      <FigureCard kanji={kanji} caption={kanji.isRadical ? "New part" : "New kanji"}>
        <IntroFigure kanji={kanji} size={140} />
        <MeaningBlock kanji={kanji} onPressPart={onOpenItem} />
      </FigureCard>
      <StoryCard kanji={kanji} note={kanji.formNote} />
      <ReadingsCard kanji={kanji} />
      <TextButton label="I already know this" onPress={markCardKnown} />
    </>
  );
}
