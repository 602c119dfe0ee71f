import { Children, type PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { GAP, MAX_COLUMN_WIDTH } from "@/constants/layout";

const MIN_STACKED_WINDOW_HEIGHT = 500;

/** Stacks its children, or gives each an equal column on a phone in landscape. */
export function ResponsiveStack({
  fillsParent = false,
  children,
}: PropsWithChildren<{ fillsParent?: boolean }>) {
  const { width, height } = useWindowDimensions();
  if (height >= MIN_STACKED_WINDOW_HEIGHT || width < MAX_COLUMN_WIDTH) return children;
  return (
    <View style={[styles.row, fillsParent && styles.fill]}>
      {Children.map(children, (child) => child && <View style={styles.fill}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP },
  fill: { flex: 1 },
});
