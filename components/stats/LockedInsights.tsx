import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { UnlockPrompt } from "@/components/upgrade/UnlockPrompt";
import { GAP, GUTTER } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

/** Decorative shapes, never real figures: Android shows a blur as mere translucency. */
const BAR_HEIGHTS = ["22%", "34%", "30%", "48%", "62%", "58%", "86%"] as const;

export function LockedInsights() {
  const { colors, isDark } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={[StyleSheet.absoluteFill, styles.bars]}>
        {BAR_HEIGHTS.map((height) => (
          <View key={height} style={[styles.bar, { height, backgroundColor: colors.accent }]} />
        ))}
      </View>
      <BlurView intensity={35} tint={isDark ? "dark" : "light"} style={StyleSheet.absoluteFill} />
      <UnlockPrompt
        title="See how you grow"
        message="Subscribers get charts of kanji learned, recall by level and time per session."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", padding: 0 },
  bars: { flexDirection: "row", alignItems: "flex-end", gap: GAP, paddingHorizontal: GUTTER },
  bar: { flex: 1, borderRadius: 8, opacity: 0.22 },
});
