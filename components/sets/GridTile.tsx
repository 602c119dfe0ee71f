import type { KanjiStatus, KanjiSummary } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/kanji/Glyph";
import { Icon } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";

import { getStatusStyle, STATUS_COLORS } from "./status-style";

const GLYPH_SCALE = 0.56;

interface GridTileProps extends Omit<TouchableProps, "children" | "style"> {
  item: KanjiSummary;
  size: number;
  appearance: KanjiStatus;
  hasLock: boolean;
  hasCheckmark?: boolean;
}

export function GridTile(props: GridTileProps) {
  const { item, size, appearance, hasLock, hasCheckmark = false, ...touchableProps } = props;
  const { colors } = useTheme();
  const { ink } = STATUS_COLORS[appearance];
  return (
    <Touchable
      style={[styles.tile, { width: size, height: size }, getStatusStyle(appearance, colors)]}
      {...touchableProps}
    >
      <Glyph item={item} size={Math.round(size * GLYPH_SCALE)} color={colors[ink]} />
      {hasLock && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={9} color={ink} />
        </View>
      )}
      {hasCheckmark && (
        <View
          style={[styles.checkmark, { backgroundColor: colors.text, borderColor: colors.card }]}
        >
          <Icon name="checkmark-sharp" size={13} color="card" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: 14, alignItems: "center", justifyContent: "center" },
  lock: { position: "absolute", right: 4, bottom: 4 },
  checkmark: {
    position: "absolute",
    top: -3,
    right: -3,
    width: 21,
    height: 21,
    borderRadius: 11,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
