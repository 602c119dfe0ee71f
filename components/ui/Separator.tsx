import { StyleSheet, View } from "react-native";

import { GUTTER } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

export function Separator() {
  const { colors } = useTheme();
  return <View style={[styles.line, { backgroundColor: colors.hairline }]} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth, marginHorizontal: GUTTER },
});
