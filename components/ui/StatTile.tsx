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

export function StatTile({ icon, iconColor, label, value }: StatTileProps) {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <View style={styles.caption}>
        <Icon name={icon} size={14} color={iconColor} />
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
      </View>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: GAP, paddingRight: 2 },
  caption: { flexDirection: "row", alignItems: "center", gap: 5 },
});
