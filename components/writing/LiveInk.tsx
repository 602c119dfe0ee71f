import { useAnimatedProps } from "react-native-reanimated";

import { AnimatedPath } from "@/components/kanji/AnimatedPath";
import { STROKE_PROPS } from "@/components/kanji/stroke-props";
import { useTheme } from "@/hooks/useTheme";

import { createInkPath } from "./ink-path";
import { StrokeLayer } from "./StrokeLayer";
import type { InkValues } from "./useInkGesture";

/** The stroke under the pointer, drawn without a React render. */
export function LiveInk({ traces, liftedPoints }: InkValues) {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => ({
    d: createInkPath(liftedPoints.get()) + createInkPath(traces.get()[0]?.points ?? []),
  }));
  return (
    <StrokeLayer>
      <AnimatedPath
        {...STROKE_PROPS}
        stroke={colors.text}
        animatedProps={animatedProps}
        testID="live-ink"
      />
    </StrokeLayer>
  );
}
