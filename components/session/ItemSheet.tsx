import { getCatalogueIndex } from "@sumizora/core";
import { Redirect, router, useLocalSearchParams } from "expo-router";

import { CataloguePending } from "@/components/kanji/CataloguePending";
import { Sheet } from "@/components/ui/Sheet";
import { useAccess } from "@/hooks/useAccess";
import { useKanji } from "@/hooks/useCatalogue";
import { formatCount } from "@/services/format";

import { LessonContent } from "./LessonContent";

/** An item's lesson, shown again without leaving the current screen. */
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
    <LessonContent
      kanji={kanji}
      caption={formatCount(kanji.strokeCount, "stroke")}
      onPressPart={(partId) => router.setParams({ id: partId })}
    />
  );
}
