// Not SVG: Android draws one in software, and again each time that its screen is attached.
import { LinearGradient } from "expo-linear-gradient";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";

import { SKY_COLORS } from "@/constants/palette";

const { skyCenter, skyEdge } = SKY_COLORS;
const GROUND_GRADIENT = `radial-gradient(ellipse 65% 65% at 50% 45%, ${skyCenter}, ${skyEdge})`;

/** Fills its parent with the night sky's colour. */
export function SkyGround() {
  return <View style={[styles.overlay, styles.ground]} />;
}

interface SkyFadeProps {
  /** Fractions of the parent's height, from its top. */
  clearAt: number;
  darkAt: number;
}

/** Dims the stars behind text. */
export function SkyFade({ clearAt, darkAt }: SkyFadeProps) {
  const [clear, dark] = [`${skyEdge}00`, `${skyEdge}F5`];
  const darkensDownwards = clearAt < darkAt;
  return (
    <LinearGradient
      colors={darkensDownwards ? [clear, dark] : [dark, clear]}
      locations={darkensDownwards ? [clearAt, darkAt] : [darkAt, clearAt]}
      style={styles.overlay}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
  ground: Platform.select<ViewStyle>({
    web: { backgroundImage: GROUND_GRADIENT },
    default: { experimental_backgroundImage: GROUND_GRADIENT },
  }),
});
