import type { Kanji } from "@sumizora/core";

import { ReadingsCard } from "@/components/kanji/ReadingsCard";

import { FigureCard } from "./FigureCard";
import { IntroFigure } from "./IntroFigure";
import { MeaningBlock } from "./MeaningBlock";
import { StoryCard } from "./StoryCard";

interface LessonContentProps {
  kanji: Kanji;
  caption: string;
  onPressPart: (id: string) => void;
}

export function LessonContent({ kanji, caption, onPressPart }: LessonContentProps) {
  return (
    <>
      <FigureCard kanji={kanji} caption={caption}>
        <IntroFigure kanji={kanji} size={140} />
        <MeaningBlock kanji={kanji} onPressPart={onPressPart} />
      </FigureCard>
      <StoryCard kanji={kanji} note={kanji.formNote} />
      <ReadingsCard kanji={kanji} />
    </>
  );
}
