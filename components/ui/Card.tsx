import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_RADIUS, GUTTER } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.card }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: GUTTER },
});
