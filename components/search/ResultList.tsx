import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { GroupedRow } from "@/components/ui/GroupedRow";
import { KEYBOARD_DISMISS_MODE } from "@/components/ui/keyboard";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/layout";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { openKanjiPage } from "@/services/navigation";

import { KanjiResultRow } from "./KanjiResultRow";
import { OtherKanjiRow } from "./OtherKanjiRow";
import type { ResultRow } from "./result-rows";
import { WordRow } from "./WordRow";

interface ResultListProps {
  rows: readonly ResultRow[];
  header?: ReactElement;
  footer?: ReactElement;
}

/** Not a VirtualList, which would take several layout passes to measure its rows at each key. */
export function ResultList({ rows, header, footer }: ResultListProps) {
  const { bottom } = useScreenInsets();
  return (
    <FlatList
      role="group"
      aria-label="Results"
      data={rows}
      windowSize={3}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom }}
    />
  );
}

function renderRow({ item: row }: { item: ResultRow }) {
  return (
    <View style={row.isLast && styles.lastRow}>
      {row.title !== undefined && <Section title={row.title} />}
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
        {row.type === "kanji" && <KanjiResultRow result={row.result} onPress={openKanjiPage} />}
        {row.type === "word" && <WordRow match={row.match} />}
        {row.type === "otherKanji" && <OtherKanjiRow character={row.character} />}
      </GroupedRow>
    </View>
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: GAP },
});
