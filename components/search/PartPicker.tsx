import { getCatalogueIndex, getItems, getPartName, type KanjiSummary } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/kanji/Glyph";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { VirtualList } from "@/components/ui/VirtualList";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useTheme } from "@/hooks/useTheme";
import { formatCount } from "@/services/format";

const GRID_PADDING = 8;

/** A number is the stroke count that heads the parts after it. */
type Cell = KanjiSummary | number;

interface PartPickerProps {
  /** In order of stroke count. */
  partIds: readonly string[];
  selectedIds: readonly string[];
  combinableIds: ReadonlySet<string>;
  onPick: (partId: string) => void;
}

export function PartPicker({ partIds, selectedIds, combinableIds, onPick }: PartPickerProps) {
  const { bottom } = useScreenInsets();
  const [cardSize, handleLayout] = useLayoutSize();
  const gridWidth = (cardSize?.width ?? 0) - 2 * GRID_PADDING;
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_TOUCH_SIZE));
  const cellWidth = gridWidth / columnCount;
  const rows = createRows(partIds, columnCount);

  function renderCell(cell: Cell, column: number) {
    if (typeof cell === "number")
      return <StrokeCountCell key={column} width={cellWidth} strokeCount={cell} />;
    const pickCount = selectedIds.filter((id) => id === cell.id).length;
    return (
      <PartCell
        key={column}
        width={cellWidth}
        part={cell}
        pickCount={pickCount}
        isDisabled={pickCount === 0 && !combinableIds.has(cell.id)}
        onPick={onPick}
      />
    );
  }

  return (
    <Card
      role="group"
      aria-label="Parts by stroke count"
      onLayout={handleLayout}
      style={[styles.card, { marginBottom: bottom }]}
    >
      {cardSize && (
        <VirtualList
          data={rows}
          drawDistance={2 * MIN_TOUCH_SIZE}
          renderItem={({ item: cells }) => <View style={styles.row}>{cells.map(renderCell)}</View>}
          contentContainerStyle={styles.grid}
        />
      )}
    </Card>
  );
}

function createRows(partIds: readonly string[], columnCount: number): Cell[][] {
  const cells = getItems(getCatalogueIndex(), partIds).flatMap((part, index, parts): Cell[] =>
    part.strokeCount === parts[index - 1]?.strokeCount ? [part] : [part.strokeCount, part],
  );
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, row) =>
    cells.slice(row * columnCount, (row + 1) * columnCount),
  );
}

function StrokeCountCell({ strokeCount, width }: { strokeCount: number; width: number }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={formatCount(strokeCount, "stroke")}
      style={[styles.cell, { width }]}
    >
      <View style={[styles.strokeCount, { backgroundColor: colors.fill }]}>
        <AppText variant="captionStrong" color="accent" maxFontSizeMultiplier={1.5}>
          {strokeCount}
        </AppText>
      </View>
    </View>
  );
}

interface PartCellProps {
  part: KanjiSummary;
  width: number;
  pickCount: number;
  isDisabled: boolean;
  onPick: (partId: string) => void;
}

function PartCell({ part, width, pickCount, isDisabled, onPick }: PartCellProps) {
  const { colors } = useTheme();
  const isSelected = pickCount > 0;
  const label = `${part.id}, ${getPartName(part)}`;
  const inkColor = isDisabled ? colors.muted : colors.text;
  return (
    <Touchable
      aria-label={isSelected ? `${label}, picked ${formatCount(pickCount, "time")}` : label}
      disabled={isDisabled}
      onPress={() => onPick(part.id)}
      style={[styles.cell, { width }, isSelected && { backgroundColor: colors.button }]}
    >
      <Glyph item={part} size={26} color={isSelected ? colors.onButton : inkColor} />
      {pickCount > 1 && (
        <AppText
          variant="micro"
          color="onButton"
          maxFontSizeMultiplier={1}
          style={styles.pickCount}
        >
          {pickCount}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 3, padding: 0, overflow: "hidden" },
  row: { flexDirection: "row" },
  grid: { padding: GRID_PADDING },
  cell: {
    height: MIN_TOUCH_SIZE,
    borderRadius: 14,
    alignItems: "center",
    justifyContent: "center",
  },
  pickCount: { position: "absolute", top: 2, right: 4 },
  strokeCount: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: "center",
    justifyContent: "center",
  },
});
