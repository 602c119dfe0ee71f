import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { KanjiRow } from "@/components/kanji/KanjiRow";
import { GroupedRow } from "@/components/ui/GroupedRow";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/layout";
import { useAccess } from "@/hooks/useAccess";
import { useRankedList } from "@/hooks/useRankedList";
import { useRecentKanji } from "@/hooks/useRecentKanji";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { openKanjiPage } from "@/services/navigation";

import { ExampleQueries } from "./ExampleQueries";
import { KEYBOARD_LIST_PROPS } from "./keyboard-props";

/** What an empty query shows. */
export function RecentKanji({ onPickExample }: { onPickExample: (query: string) => void }) {
  const { bottom } = useScreenInsets();
  const { isLocked } = useAccess();
  const { recentItems, clearRecent } = useRecentKanji();
  const listProps = useRankedList(recentItems);
  const hasRecent = recentItems.length > 0;
  return (
    <FlashList
      {...listProps}
      {...KEYBOARD_LIST_PROPS}
      contentContainerStyle={{ paddingBottom: bottom }}
      ListHeaderComponent={
        hasRecent ? (
          <Section title="Recent" action={{ label: "Clear", onPress: clearRecent }} />
        ) : null
      }
      ListFooterComponent={<ExampleQueries onPick={onPickExample} />}
      ListFooterComponentStyle={hasRecent ? styles.footer : undefined}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === recentItems.length - 1}>
          <KanjiRow item={item} isLocked={isLocked(item)} onPress={openKanjiPage} />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: GAP },
});
