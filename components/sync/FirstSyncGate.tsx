import type { PropsWithChildren } from "react";
import { ScrollView } from "react-native";
import { useStore } from "zustand";

import { COLUMN_STYLE } from "@/constants/layout";
import { useHasSynced } from "@/hooks/useHasSynced";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useUserServices } from "@/hooks/useUserServices";

import { FirstSyncCard } from "./FirstSyncCard";
import { FirstSyncNotice } from "./FirstSyncNotice";

interface FirstSyncGateProps extends PropsWithChildren {
  /** "Study anyway" reveals the children. Otherwise it only opens the Study tab. */
  isSkippable?: boolean;
  /** For a screen that does not scroll: the card gets a scrolling column of its own. */
  hasOwnScroll?: boolean;
}

/** Hides its children until the first sync, before which they would show anyone as a beginner. */
export function FirstSyncGate({
  isSkippable = false,
  hasOwnScroll = false,
  children,
}: FirstSyncGateProps) {
  const { sync } = useUserServices();
  const hasSynced = useHasSynced();
  const isSkipped = useStore(sync.store, (state) => state.isFirstSyncSkipped);
  const { bottom } = useScreenInsets();
  const openTab = useOpenTab();

  function skipFirstSync(): void {
    sync.skipFirstSync();
    if (!isSkippable) openTab("(home)");
  }

  if (hasSynced || (isSkippable && isSkipped)) {
    return (
      <>
        {!hasSynced && <FirstSyncNotice />}
        {children}
      </>
    );
  }
  const card = <FirstSyncCard onSkip={isSkipped ? undefined : skipFirstSync} />;
  if (!hasOwnScroll) return card;
  return (
    <ScrollView contentContainerStyle={[COLUMN_STYLE, { paddingBottom: bottom }]}>
      {card}
    </ScrollView>
  );
}
