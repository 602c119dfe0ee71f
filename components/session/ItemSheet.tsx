import { getCatalogueIndex } from "@sumizora/core";
import { Redirect, router, useLocalSearchParams } from "expo-router";

import { CataloguePending } from "@/components/kanji/CataloguePending";
import { Sheet } from "@/components/ui/Sheet";
import { useAccess } from "@/hooks/useAccess";
import { useKanji } from "@/hooks/useCatalogue";
import { formatCount } from "@/services/format";

import { FigureCard } from "./FigureCard";
import { IntroFigure } from "./IntroFigure";
import { MeaningBlock } from "./MeaningBlock";
import { StoryCard } from "./StoryCard";

/** A reminder of a learned item, shown without leaving the session. */
export function ItemSheet() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isLocked } = useAccess();
  const summary = getCatalogueIndex().itemsById.get(id);
  // Only a link can name an unknown or a locked item, and its page explains both.
  if (!summary || isLocked(summary))
    return <Redirect href={{ pathname: "/kanji/[id]", params: { id } }} />;
  return (
    <Sheet title="A reminder">
      <ItemReminder key={id} id={id} />
    </Sheet>
  );
}

function ItemReminder({ id }: { id: string }) {
  const kanji = useKanji(id);
  if (!kanji) return <CataloguePending />;
  return (
    <>
      <FigureCard kanji={kanji} caption={formatCount(kanji.strokeCount, "stroke")}>
        <IntroFigure kanji={kanji} size={112} />
        <MeaningBlock kanji={kanji} onPressPart={(partId) => router.setParams({ id: partId })} />
      </FigureCard>
      <StoryCard kanji={kanji} note={kanji.formNote} />
    </>
  );
}
