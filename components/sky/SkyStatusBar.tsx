import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SKY_COLORS } from "@/constants/palette";

/** Keeps the status bar readable over a screen's sky, and over whatever scrolls under it. */
export function SkyStatusBar() {
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.scrim, { height: top }]}>{isFocused && <StatusBar style="light" />}</View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: "absolute",
    width: "100%",
    zIndex: 1,
    opacity: 0.7,
    backgroundColor: SKY_COLORS.skyEdge,
    pointerEvents: "none",
  },
});
