import { StyleSheet } from "react-native";

import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";

export function Badge({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <AppText
      variant="captionStrong"
      color="muted"
      maxFontSizeMultiplier={1.5}
      style={[styles.badge, { backgroundColor: colors.fill }]}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 8, paddingHorizontal: 8, paddingVertical: 2, overflow: "hidden" },
});
