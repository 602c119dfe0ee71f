import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { ColorName } from "@/constants/palette";
import { useTheme } from "@/hooks/useTheme";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, color = "accent", style }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, { backgroundColor: colors.hairline }, style]}
    >
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3, overflow: "hidden" },
});
