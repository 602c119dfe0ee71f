import { getCatalogueIndex, getItems, getPartName, type KanjiSummary } from "@sumizora/core";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { Glyph } from "./Glyph";
import { getPartColor } from "./part-colors";

const TINT_ALPHA_HEX = "1C";

interface PartChipsProps {
  item: KanjiSummary;
  /** Centres the chips and joins them with plus signs. */
  isEquation?: boolean;
  onPressPart?: (id: string) => void;
}

/** An item's parts, each in the colour that it has in the figure and the story. */
export function PartChips({ item, isEquation = false, onPressPart }: PartChipsProps) {
  const theme = useTheme();
  if (item.componentIds.length === 0) return null;
  return (
    <View style={[styles.row, isEquation && styles.equation]}>
      {getItems(getCatalogueIndex(), item.componentIds).map((part, index) => (
        <Fragment key={part.id}>
          {isEquation && index > 0 && (
            <AppText variant="callout" color="muted" aria-hidden>
              +
            </AppText>
          )}
          <PartChip part={part} color={getPartColor(theme, item, part.id)} onPress={onPressPart} />
        </Fragment>
      ))}
    </View>
  );
}

interface PartChipProps {
  part: KanjiSummary;
  color: string;
  onPress?: (id: string) => void;
}

export function PartChip({ part, color, onPress }: PartChipProps) {
  const name = getPartName(part);
  const label = part.partName === undefined ? name : `${name}, meaning ${part.keyword}`;
  const style = [styles.chip, { backgroundColor: color + TINT_ALPHA_HEX }];
  const content = (
    <>
      <Glyph item={part} size={22} color={color} />
      <View style={styles.names}>
        <AppText variant="calloutStrong" style={{ color }}>
          {name}
        </AppText>
        {part.partName !== undefined && (
          <AppText variant="caption" style={[styles.keyword, { color }]}>
            {part.keyword}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-label={`Part: ${label}`} onPress={() => onPress(part.id)} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  equation: { justifyContent: "center" },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    borderRadius: MIN_TOUCH_SIZE / 2,
    paddingLeft: 12,
    paddingRight: 14,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  names: { flexShrink: 1, paddingVertical: 4 },
  keyword: { marginTop: -3 },
});
