import { getCatalogueIndex, getItems } from "@sumizora/core";
import { StyleSheet } from "react-native";

import { KanjiTile } from "@/components/kanji/KanjiTile";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { VirtualList } from "@/components/ui/VirtualList";
import { GUTTER } from "@/constants/layout";
import { useAccess } from "@/hooks/useAccess";
import { useLayoutSize } from "@/hooks/useLayoutSize";

/** Fits the longest single word of a keyword. */
const TILE_WIDTH = 88;
/** Fits a tile whose keyword has two lines. */
const ROW_HEIGHT = 104;

interface CandidateTilesProps {
  /** A "strip" is one row that scrolls sideways. */
  layout: "grid" | "strip";
  results: readonly { id: string }[];
  emptyMessage: string;
}

/** Its height does not depend on the results, so the picker or canvas below never moves. */
export function CandidateTiles({ layout, results, emptyMessage }: CandidateTilesProps) {
  const { isLocked } = useAccess();
  const [cardSize, handleLayout] = useLayoutSize();
  const items = getItems(
    getCatalogueIndex(),
    results.map(({ id }) => id),
  );
  const isGrid = layout === "grid";
  return (
    <Card
      role="group"
      aria-label="Results"
      onLayout={handleLayout}
      style={[styles.card, styles[layout]]}
    >
      {items.length === 0 ? (
        <AppText
          variant="callout"
          color="muted"
          align="center"
          style={styles.message}
          maxFontSizeMultiplier={1.3}
        >
          {emptyMessage}
        </AppText>
      ) : (
        <VirtualList
          data={items}
          horizontal={!isGrid}
          numColumns={isGrid ? Math.floor((cardSize?.width ?? 0) / TILE_WIDTH) || 1 : 1}
          renderItem={({ item }) => (
            <KanjiTile item={item} isLocked={isLocked(item)} width={isGrid ? "100%" : TILE_WIDTH} />
          )}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, justifyContent: "center", overflow: "hidden" },
  grid: { flex: 2, minHeight: ROW_HEIGHT },
  strip: { height: ROW_HEIGHT },
  message: { paddingHorizontal: GUTTER },
});
