import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { getBackgroundStyle } from "./registered-styles";

export const Separator = memo(function Separator() {
  const { colors } = useTheme();
  return <View style={[styles.line, getBackgroundStyle(colors.hairline)]} />;
});

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth, marginHorizontal: GUTTER },
});
