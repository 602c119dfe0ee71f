import type { SetProgress } from "@sumizora/core";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { formatNumber } from "@/services/format";

interface SetProgressBarProps {
  progress: SetProgress;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: its container states the counts, with `describeStages`. */
export function SetProgressBar({ progress, style }: SetProgressBarProps) {
  const { colors } = useTheme();
  const { kanjiCount, learnedCount, knownCount } = progress;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.hairline }, style]}>
      <View style={{ flexGrow: knownCount, backgroundColor: colors.accent }} />
      <View style={{ flexGrow: learnedCount - knownCount, backgroundColor: colors.accentSoft }} />
      <View style={{ flexGrow: kanjiCount - learnedCount }} />
    </View>
  );
}

export function formatLearnedShare({ learnedCount, kanjiCount }: SetProgress): string {
  return `${formatNumber(learnedCount)} of ${formatNumber(kanjiCount)}`;
}

export function describeStages({ learnedCount, knownCount }: SetProgress): string {
  return `${formatNumber(knownCount)} known, ${formatNumber(learnedCount - knownCount)} learning`;
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, flexDirection: "row", overflow: "hidden" },
});
