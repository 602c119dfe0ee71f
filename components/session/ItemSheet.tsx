import { getCatalogueIndex } from "@sumizora/core";
import { router, useLocalSearchParams } from "expo-router";

import { LockedKanji } from "@/components/detail/LockedKanji";
import { CataloguePending } from "@/components/kanji/CataloguePending";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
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
  if (!summary) return <NotFoundScreen />;
  return (
    <Sheet title="A reminder">
      {isLocked(summary) ? <LockedKanji item={summary} /> : <ItemReminder key={id} id={id} />}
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
