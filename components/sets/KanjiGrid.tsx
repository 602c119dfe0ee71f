import type { KanjiSummary } from "@sumizora/core";
import { Fragment, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { KEYBOARD_DISMISS_MODE } from "@/components/ui/keyboard";
import { CARD_RADIUS, GAP, GUTTER } from "@/constants/layout";
import { useCardContentWidth } from "@/hooks/useCardContentWidth";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useTheme } from "@/hooks/useTheme";
import { splitIntoBatches } from "@/services/split-into-batches";

const TILE_GAP = 6;
const MIN_TILE_SIZE = 46;
const MIN_LARGE_TILE_SIZE = 68;

interface KanjiGridProps {
  items: readonly KanjiSummary[];
  renderTile: (item: KanjiSummary, size: number) => ReactNode;
  /** Cards above the grid. */
  header: ReactNode;
  /** Between the header and the grid. */
  heading?: ReactNode;
  footer?: ReactNode;
}

/**
 * A virtualised card of tiles that fills a "fixed" Screen. It is no VirtualList, whose remount on
 * new data would clear the text fields in `header`.
 */
export function KanjiGrid({ items, renderTile, header, heading, footer }: KanjiGridProps) {
  const { colors } = useTheme();
  const minTileSize = useIsLargeText() ? MIN_LARGE_TILE_SIZE : MIN_TILE_SIZE;
  const rowWidth = useCardContentWidth() + TILE_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (minTileSize + TILE_GAP)));
  const tileSize = Math.floor(rowWidth / columnCount) - TILE_GAP;
  const paddingLeft = GUTTER + Math.floor((rowWidth % columnCount) / 2);
  const rows = splitIntoBatches(items, columnCount);

  return (
    <FlatList
      data={rows}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          <View style={[styles.cards, !heading && styles.header]}>{header}</View>
          {heading}
        </>
      }
      ListFooterComponent={<View style={[styles.cards, styles.footer]}>{footer}</View>}
      renderItem={({ item: row, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.card, paddingLeft },
            index === 0 && styles.firstRow,
            index === rows.length - 1 && styles.lastRow,
          ]}
        >
          {row.map((item) => (
            <Fragment key={item.id}>{renderTile(item, tileSize)}</Fragment>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: GAP },
  header: { paddingBottom: GAP },
  footer: { paddingTop: GAP },
  row: { flexDirection: "row", gap: TILE_GAP, paddingVertical: TILE_GAP / 2 },
  firstRow: {
    paddingTop: GUTTER,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  lastRow: {
    paddingBottom: GUTTER,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
});
