import { Sheet } from "@/components/ui/Sheet";
import { useKanji } from "@/hooks/useCatalogue";
import { formatCount } from "@/services/format";

import { FigureCard } from "./FigureCard";
import { IntroFigure } from "./IntroFigure";
import { MeaningBlock } from "./MeaningBlock";
import { StoryCard } from "./StoryCard";

interface ItemSheetProps {
  kanjiId: string;
  onOpenItem: (id: string) => void;
  onClose: () => void;
}

/** A reminder of a learned item, shown without leaving the session. */
export function ItemSheet({ kanjiId, onOpenItem, onClose }: ItemSheetProps) {
  const kanji = useKanji(kanjiId);
  if (!kanji) return null;
  return (
    <Sheet title="A reminder" onClose={onClose}>
      <FigureCard key={kanji.id} kanji={kanji} caption={formatCount(kanji.strokeCount, "stroke")}>
        <IntroFigure kanji={kanji} size={112} />
        <MeaningBlock kanji={kanji} onPressPart={onOpenItem} />
      </FigureCard>
      <StoryCard kanji={kanji} note={kanji.formNote} />
    </Sheet>
  );
}
