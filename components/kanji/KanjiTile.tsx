import type { KanjiSummary } from "@sumizora/core";
import { StyleSheet, View, type DimensionValue } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { openKanjiPage } from "@/services/navigation";

import { Glyph } from "./Glyph";
import { formatItemLabel } from "./KanjiRow";
import { formatLevel } from "./LevelBadge";

export const MIN_TILE_WIDTH = 76;

interface KanjiTileProps {
  item: KanjiSummary;
  isLocked: boolean;
  /** Shown in place of the level. */
  detail?: string;
  width?: DimensionValue;
}

/** A compact KanjiRow, for strips and grids. */
export function KanjiTile({ item, isLocked, detail, width = MIN_TILE_WIDTH }: KanjiTileProps) {
  const label = formatItemLabel(item, isLocked);
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={() => openKanjiPage(item.id)}
      style={[styles.tile, { width }]}
    >
      <Glyph item={item} size={32} />
      <AppText
        variant="caption"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.keyword}
      >
        {item.keyword}
      </AppText>
      <View style={styles.level}>
        {isLocked && <Icon name="lock-closed" size={10} color="muted" />}
        <AppText variant="micro" color="muted" maxFontSizeMultiplier={1.2}>
          {detail ?? formatLevel(item)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", borderRadius: 16, paddingHorizontal: 2, paddingVertical: 6 },
  keyword: { alignSelf: "stretch" },
  level: { flexDirection: "row", alignItems: "center", gap: 3 },
});
