import type { KanjiSummary } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { KanjiTile, MIN_TILE_WIDTH } from "@/components/kanji/KanjiTile";
import { useAccess } from "@/hooks/useAccess";
import { useCardContentWidth } from "@/hooks/useCardContentWidth";

interface TileGridProps<Item> {
  items: readonly Item[];
  getDetail?: (item: Item) => string | undefined;
}

export function useTileColumnCount(): number {
  return Math.floor(useCardContentWidth() / MIN_TILE_WIDTH);
}

/** Tiles in as many columns as fit in a card. */
export function TileGrid<Item extends KanjiSummary>({ items, getDetail }: TileGridProps<Item>) {
  const { isLocked } = useAccess();
  const columnCount = useTileColumnCount();
  return (
    <View style={styles.grid}>
      {items.map((item) => (
        <KanjiTile
          key={item.id}
          item={item}
          isLocked={isLocked(item)}
          detail={isLocked(item) ? undefined : getDetail?.(item)}
          width={`${Math.floor(100 / columnCount)}%`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: 8 },
});
