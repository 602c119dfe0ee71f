import type { KanjiSummary } from "@sumizora/core";
import { router, useSegments } from "expo-router";

import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useAccess } from "@/hooks/useAccess";
import { useRecordRecentKanji } from "@/hooks/useRecentKanji";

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
  const segments: string[] = useSegments();

  function showStar(): void {
    const href = { pathname: "/constellation", params: { focus: id } } as const;
    // In that tab the sky is already below this page, and navigating would mount a second one.
    if (segments.includes("(constellation)")) router.dismissTo(href);
    else router.navigate(href);
  }

  return (
    <IconButton icon="sparkles-outline" label="Show in the constellation" onPress={showStar} />
  );
}
