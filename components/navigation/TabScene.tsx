import { useIsFocused } from "expo-router";
import type { PropsWithChildren } from "react";
import { Platform, StyleSheet, View } from "react-native";

/** The web navigator only stacks its tabs. This hides the others but keeps their layout. */
export function TabScene({ children }: PropsWithChildren) {
  return <View style={useIsFocused() ? styles.focused : styles.unfocused}>{children}</View>;
}

const styles = StyleSheet.create({
  focused: { flex: 1 },
  unfocused: { flex: 1, ...Platform.select({ web: { visibility: "hidden" } }) },
});
