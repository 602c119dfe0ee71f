import { getCatalogueIndex } from "@sumizora/core";
import { useLocalSearchParams } from "expo-router";

import { CataloguePending } from "@/components/kanji/CataloguePending";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { FirstSyncCard } from "@/components/sync/FirstSyncCard";
import { Screen } from "@/components/ui/Screen";
import { useAccess } from "@/hooks/useAccess";
import { useKanji } from "@/hooks/useCatalogue";
import { useHasSynced } from "@/hooks/useHasSynced";

import { LockedKanji } from "./LockedKanji";
import { StoryEditor } from "./StoryEditor";

/** Waits for the first sync. Before it, a new story would replace one that it cannot see. */
export function StoryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isLocked } = useAccess();
  const hasSynced = useHasSynced();
  const kanji = useKanji(id);
  const summary = getCatalogueIndex().itemsById.get(id);
  if (!summary) return <NotFoundScreen />;
  if (kanji && hasSynced && !isLocked(kanji)) return <StoryEditor key={id} kanji={kanji} />;

  const placeholder = hasSynced ? <CataloguePending /> : <FirstSyncCard />;
  return (
    <Screen title="Your story" exit="close">
      {isLocked(summary) ? <LockedKanji item={summary} /> : placeholder}
    </Screen>
  );
}
