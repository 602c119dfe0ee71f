import {
  getCatalogueIndex,
  getDifferingPartIds,
  getDifferingStrokeIndexes,
  getItems,
  type Kanji,
} from "@sumizora/core";
import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";

import { KanjiFigure } from "@/components/kanji/KanjiFigure";
import { PartChip } from "@/components/kanji/PartChips";
import { STROKE_PROPS } from "@/components/kanji/stroke-props";
import { AppText } from "@/components/ui/AppText";
import { GAP } from "@/constants/layout";
import { useCardContentWidth } from "@/hooks/useCardContentWidth";
import { useTheme } from "@/hooks/useTheme";

import { openItemSheet } from "./open-item-sheet";

const MAX_FIGURE_SIZE = 150;

interface ComparedKanjiProps {
  kanji: Kanji;
  other: Kanji;
  /** An index into the theme's part colours. */
  colorIndex: number;
}

/** A kanji in grey, with what sets it apart from `other` in colour. */
export function ComparedKanji({ kanji, other, colorIndex }: ComparedKanjiProps) {
  const { colors } = useTheme();
  const color = usePartColor(colorIndex);
  const size = Math.min(MAX_FIGURE_SIZE, (useCardContentWidth() - GAP) / 2);
  const differingStrokes = getDifferingStrokeIndexes(kanji, other).map(
    (index) => kanji.strokes[index],
  );

  return (
    <View style={styles.column}>
      <KanjiFigure kanji={kanji} size={size} visibleStrokeCount={0}>
        <Path
          {...STROKE_PROPS}
          d={kanji.strokes.join("")}
          stroke={colors.muted}
          strokeOpacity={0.55}
        />
        {differingStrokes.length > 0 && (
          <Path {...STROKE_PROPS} d={differingStrokes.join("")} stroke={color} />
        )}
      </KanjiFigure>
      <AppText variant="heading" align="center">
        {kanji.keyword}
      </AppText>
    </View>
  );
}

/** The chips of the parts that `ComparedKanji` colours. */
export function DifferingParts({ kanji, other, colorIndex }: ComparedKanjiProps) {
  const color = usePartColor(colorIndex);
  return (
    <View style={styles.parts}>
      {getItems(getCatalogueIndex(), getDifferingPartIds(kanji, other)).map((part) => (
        <PartChip key={part.id} part={part} color={color} onPress={openItemSheet} />
      ))}
    </View>
  );
}

function usePartColor(colorIndex: number): string {
  const { colors, partColors } = useTheme();
  return partColors[colorIndex] ?? colors.accent;
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: "center", gap: 8 },
  parts: { alignItems: "center", gap: 8 },
});
