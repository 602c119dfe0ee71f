import { getCatalogueIndex, getItems } from "@sumizora/core";
import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { KanjiTile } from "@/components/kanji/KanjiTile";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { VirtualList } from "@/components/ui/VirtualList";
import { useAccess } from "@/hooks/useAccess";

interface CandidateStripProps {
  results: readonly { id: string }[];
  emptyMessage: string;
}

/** Results in one row of fixed height, so that the picker or canvas below never moves. */
export function CandidateStrip({ results, emptyMessage }: CandidateStripProps) {
  const { isLocked } = useAccess();
  const items = useMemo(
    () =>
      getItems(
        getCatalogueIndex(),
        results.map(({ id }) => id),
      ),
    [results],
  );
  return (
    <Card role="group" aria-label="Results" style={styles.card}>
      {items.length === 0 ? (
        <AppText variant="callout" color="muted" align="center">
          {emptyMessage}
        </AppText>
      ) : (
        <VirtualList
          data={items}
          horizontal
          renderItem={({ item }) => <KanjiTile item={item} isLocked={isLocked(item)} />}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 90, padding: 0, justifyContent: "center", overflow: "hidden" },
});
