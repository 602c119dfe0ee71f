import { Children, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

interface StatTileProps {
  icon: IconName;
  iconColor: ColorName;
  label: string;
  value: string;
}

/** Gives tiles equal widths. A long figure widens its tile, and the row wraps when it must. */
export function StatRow({ children }: PropsWithChildren) {
  const minWidth = `${85 / Children.count(children)}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(children, (tile) => (
        <View style={{ flexGrow: 1, minWidth }}>{tile}</View>
      ))}
    </View>
  );
}

export function StatTile({ icon, iconColor, label, value }: StatTileProps) {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <View style={styles.caption}>
        <Icon name={icon} size={14} color={iconColor} />
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
      </View>
      <AppText variant="figure">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  tile: { paddingVertical: GAP, paddingRight: 8 },
  caption: { flexDirection: "row", alignItems: "center", gap: 5 },
});
