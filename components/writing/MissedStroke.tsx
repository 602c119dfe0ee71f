import type { Polyline } from "@sumizora/core";
import { useEffect } from "react";
import {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { AnimatedPath } from "@/components/kanji/AnimatedPath";
import { STROKE_PROPS } from "@/components/kanji/stroke-props";
import { useTheme } from "@/hooks/useTheme";

import { createInkPath } from "./ink-path";

const INITIAL_OPACITY = 0.55;
// Nothing moves in a fade, and without it the learner would not see the miss at all.
const FADE_TIMING = {
  duration: 1400,
  easing: Easing.in(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

/** A refused stroke, which fades away. */
export function MissedStroke({ drawn }: { drawn: Polyline }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(INITIAL_OPACITY);
  const animatedProps = useAnimatedProps(() => ({ strokeOpacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(0, FADE_TIMING)), [opacity]);

  return (
    <AnimatedPath
      {...STROKE_PROPS}
      d={createInkPath(drawn)}
      stroke={colors.danger}
      animatedProps={animatedProps}
    />
  );
}
