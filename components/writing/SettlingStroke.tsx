import { flattenPath, resamplePolyline, type Polyline } from "@sumizora/core";
import { useEffect } from "react";
import { Easing, useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";

import { AnimatedPath } from "@/components/kanji/AnimatedPath";
import { STROKE_PROPS } from "@/components/kanji/stroke-props";

import { createInkPath } from "./ink-path";

const SAMPLE_COUNT = 40;
const TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

interface SettlingStrokeProps {
  drawn: Polyline;
  modelPath: string;
  color: string;
}

/** Morphs an accepted stroke from the learner's ink into the model stroke. */
export function SettlingStroke({ drawn, modelPath, color }: SettlingStrokeProps) {
  const sources = resamplePolyline(drawn, SAMPLE_COUNT);
  const targets = resamplePolyline(flattenPath(modelPath), SAMPLE_COUNT);
  const progress = useSharedValue(0);

  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);

  const animatedProps = useAnimatedProps(() => {
    const fraction = progress.get();
    if (fraction === 1) return { d: modelPath };
    const points = sources.map(({ x, y }, index) => ({
      x: x + (targets[index]!.x - x) * fraction,
      y: y + (targets[index]!.y - y) * fraction,
    }));
    return { d: createInkPath(points) };
  });

  return <AnimatedPath {...STROKE_PROPS} stroke={color} animatedProps={animatedProps} />;
}
