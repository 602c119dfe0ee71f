import { getCatalogueIndex } from "@sumizora/core";
import { useLocalSearchParams } from "expo-router";

import { CataloguePending } from "@/components/kanji/CataloguePending";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { Screen } from "@/components/ui/Screen";
import { useAccess } from "@/hooks/useAccess";
import { useKanji } from "@/hooks/useCatalogue";

import { LockedKanji } from "./LockedKanji";
import { StoryEditor } from "./StoryEditor";

export function StoryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isLocked } = useAccess();
  const kanji = useKanji(id);
  const summary = getCatalogueIndex().itemsById.get(id);
  if (!summary) return <NotFoundScreen />;
  if (kanji && !isLocked(kanji)) return <StoryEditor key={id} kanji={kanji} />;
  return (
    <Screen title="Your story" exit="close">
      {isLocked(summary) ? <LockedKanji item={summary} /> : <CataloguePending />}
    </Screen>
  );
}
