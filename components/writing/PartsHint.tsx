import {
  getCatalogueIndex,
  getItems,
  getPartName,
  type Kanji,
  type KanjiSummary,
} from "@sumizora/core";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/kanji/Glyph";
import { getPartColor } from "@/components/kanji/part-colors";
import { PartChip } from "@/components/kanji/PartChips";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

import { SINGLE_LINE_PROPS } from "./text-props";
import { useIsCompact } from "./useIsCompact";

/** More chips than this would wrap, and take room from the canvas. */
const MAX_CHIP_COUNT = 2;

/** The first hint: every part of the kanji, in writing order. */
export function PartsHint({ kanji }: { kanji: Kanji }) {
  const theme = useTheme();
  const isCompact = useIsCompact();
  const partIds = kanji.parts.map(({ id }) => id);
  const parts = getItems(getCatalogueIndex(), partIds);
  const Part = isCompact || parts.length > MAX_CHIP_COUNT ? PartColumn : PartChip;
  const hasOtherStrokes =
    kanji.parts.flatMap(({ strokeIndexes }) => strokeIndexes).length < kanji.strokeCount;
  useAnnouncement(`Its parts: ${parts.map(getPartName).join(", ")}`);

  return (
    <Card role="status" style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.row}>
        {parts.map((part, index) => (
          <Fragment key={index}>
            {index > 0 && <HintText>+</HintText>}
            <View style={styles.part}>
              <Part part={part} color={getPartColor(theme, kanji, part.id)} />
            </View>
          </Fragment>
        ))}
        {hasOtherStrokes && <HintText>+ more</HintText>}
      </View>
      {!isCompact && <HintText>Its parts, in writing order.</HintText>}
    </Card>
  );
}

function PartColumn({ part, color }: { part: KanjiSummary; color: string }) {
  return (
    <View style={styles.column}>
      <Glyph item={part} size={22} color={color} />
      <AppText variant="micro" style={{ color }} {...SINGLE_LINE_PROPS}>
        {getPartName(part)}
      </AppText>
    </View>
  );
}

function HintText({ children }: { children: string }) {
  return (
    <AppText variant="callout" color="muted" style={styles.text} {...SINGLE_LINE_PROPS}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  compactCard: { paddingVertical: 8, paddingHorizontal: 8 },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  part: { flexShrink: 1 },
  column: { alignItems: "center" },
  text: { flexShrink: 0, textAlign: "center" },
});
