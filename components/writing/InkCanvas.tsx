import type { Polyline } from "@sumizora/core";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useAnimatedProps } from "react-native-reanimated";
import { Path } from "react-native-svg";

import { STROKE_PROPS } from "@/components/kanji/stroke-props";
import { useInkGesture, type StrokeHandler } from "@/hooks/useInkGesture";
import { useTheme } from "@/hooks/useTheme";

import { AnimatedPath } from "./AnimatedPath";
import { createInkPath } from "./ink-path";
import { Paper } from "./Paper";
import { StrokeLayer } from "./StrokeLayer";

interface InkCanvasProps extends PropsWithChildren {
  size: number;
  accessibilityLabel: string;
  /** Finished strokes, shown as they were drawn. */
  strokes?: readonly Polyline[];
  onStroke: StrokeHandler;
}

/** A square to draw on. Children appear under the ink. Must not be inside a ScrollView. */
export function InkCanvas({
  size,
  accessibilityLabel,
  strokes = [],
  onStroke,
  children,
}: InkCanvasProps) {
  const { colors } = useTheme();
  const { gesture, traces, liftedPoints } = useInkGesture(size, onStroke);
  const liveInkProps = useAnimatedProps(() => ({
    d: createInkPath(liftedPoints.get()) + createInkPath(traces.get()[0]?.points ?? []),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={accessibilityLabel} testID="ink-canvas">
        <Paper size={size}>
          {children}
          {strokes.length > 0 && (
            <StrokeLayer>
              <Path
                {...STROKE_PROPS}
                d={strokes.map(createInkPath).join("")}
                stroke={colors.text}
              />
            </StrokeLayer>
          )}
          <StrokeLayer>
            <AnimatedPath
              {...STROKE_PROPS}
              stroke={colors.text}
              animatedProps={liveInkProps}
              testID="live-ink"
            />
          </StrokeLayer>
        </Paper>
      </View>
    </GestureDetector>
  );
}
