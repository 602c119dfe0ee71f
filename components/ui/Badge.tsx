import { memo } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { getBackgroundStyle } from "./registered-styles";

export const Badge = memo(function Badge({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <AppText
      variant="captionStrong"
      color="muted"
      maxFontSizeMultiplier={1.5}
      style={[styles.badge, getBackgroundStyle(colors.fill)]}
    >
      {label}
    </AppText>
  );
});

const styles = StyleSheet.create({
  badge: { borderRadius: 8, paddingHorizontal: 8, paddingVertical: 2, overflow: "hidden" },
});
