import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from "react-native-svg";

import { SKY_COLORS } from "@/constants/palette";

/** Fills its parent with the night sky's colour. */
export function SkyGround() {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={styles.overlay} aria-hidden>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="45%" r="65%">
          <Stop offset={0} stopColor={SKY_COLORS.skyCenter} />
          <Stop offset={1} stopColor={SKY_COLORS.skyEdge} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface SkyFadeProps {
  /** Fractions of the parent's height, from its top. */
  clearAt: number;
  darkAt: number;
}

/** Dims the stars behind text. */
export function SkyFade({ clearAt, darkAt }: SkyFadeProps) {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={styles.overlay} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1={0} x2={0} y1={clearAt} y2={darkAt}>
          <Stop offset={0} stopColor={SKY_COLORS.skyEdge} stopOpacity={0} />
          <Stop offset={1} stopColor={SKY_COLORS.skyEdge} stopOpacity={0.96} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", pointerEvents: "none" },
});
