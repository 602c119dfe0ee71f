import type { KanjiSummary } from "@sumizora/core";

import { useRecordRecentKanji } from "@/components/search/useRecentKanji";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useAccess } from "@/hooks/useAccess";
import { useOpenTab } from "@/hooks/useOpenTab";

import { KanjiSections } from "./KanjiSections";
import { LockedKanji } from "./LockedKanji";

export function KanjiPage({ item }: { item: KanjiSummary }) {
  const { isLocked } = useAccess();
  useRecordRecentKanji(item.id);
  return (
    <Screen exit="back" trailing={<ConstellationButton id={item.id} />}>
      {isLocked(item) ? <LockedKanji item={item} /> : <KanjiSections id={item.id} />}
    </Screen>
  );
}

function ConstellationButton({ id }: { id: string }) {
  const openTab = useOpenTab();
  return (
    <IconButton
      icon="sparkles-outline"
      label="Show in the constellation"
      onPress={() => openTab("(sky)", { focus: id })}
    />
  );
}
