import { STROKE_BOX_SIZE, type Polyline } from "@sumizora/core";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import Svg from "react-native-svg";

import { AnimatedPath } from "@/components/kanji/AnimatedPath";
import { STROKE_PROPS } from "@/components/kanji/stroke-props";
import { useTheme } from "@/hooks/useTheme";

import { createInkPath } from "./ink-path";
import type { InkValues } from "./useInkGesture";

/** The surface grows in steps of this many points, so that few frames need a new layout. */
const FRAME_STEP = 32;

function getFrame(points: Polyline, margin: number) {
  "worklet";
  if (points.length === 0) return { left: 0, top: 0, width: FRAME_STEP, height: FRAME_STEP };
  const getSpan = (values: number[]) => {
    const start = Math.floor((Math.min(...values) - margin) / FRAME_STEP) * FRAME_STEP;
    const end = Math.ceil((Math.max(...values) + margin) / FRAME_STEP) * FRAME_STEP;
    return { start, length: end - start };
  };
  const horizontal = getSpan(points.map(({ x }) => x));
  const vertical = getSpan(points.map(({ y }) => y));
  return {
    left: horizontal.start,
    top: vertical.start,
    width: horizontal.length,
    height: vertical.length,
  };
}

/**
 * The stroke under the pointer, drawn without a React render. Android redraws a whole SVG in
 * software at every change, so this one covers the stroke and not the canvas.
 */
export function LiveInk({ traces, liftedPoints, canvasSize }: InkValues & { canvasSize: number }) {
  const { colors } = useTheme();
  const scale = canvasSize / STROKE_BOX_SIZE;
  const strokeWidth = STROKE_PROPS.strokeWidth * scale;

  const ink = useDerivedValue(() => {
    const strokes = [liftedPoints.get(), traces.get()[0]?.points ?? []].map((points) =>
      points.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
    );
    const frame = getFrame(strokes.flat(), strokeWidth);
    const paths = strokes.map((points) =>
      createInkPath(points.map(({ x, y }) => ({ x: x - frame.left, y: y - frame.top }))),
    );
    return { frame, path: paths.join("") };
  });
  const frameStyle = useAnimatedStyle(() => ink.get().frame);
  const animatedProps = useAnimatedProps(() => ({ d: ink.get().path }));

  return (
    <Animated.View style={[styles.surface, frameStyle]}>
      <Svg width="100%" height="100%">
        <AnimatedPath
          {...STROKE_PROPS}
          stroke={colors.text}
          strokeWidth={strokeWidth}
          animatedProps={animatedProps}
          testID="live-ink"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: { position: "absolute" },
});
