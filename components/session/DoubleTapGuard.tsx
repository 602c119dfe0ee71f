import { type DimensionValue, StyleSheet, View } from "react-native";

import { useHasElapsed } from "@/hooks/useHasElapsed";

export const DOUBLE_TAP_WINDOW_MS = 300;

/** Covers the bottom `height` of its parent just after mount, to absorb a double tap's second tap. */
export function DoubleTapGuard({ height = "100%" }: { height?: DimensionValue }) {
  if (useHasElapsed(DOUBLE_TAP_WINDOW_MS)) return null;
  // An empty view is flattened away on phones unless it is marked as not collapsable.
  return <View collapsable={false} style={[styles.guard, { height }]} />;
}

const styles = StyleSheet.create({
  guard: { position: "absolute", left: 0, right: 0, bottom: 0, userSelect: "none" },
});
