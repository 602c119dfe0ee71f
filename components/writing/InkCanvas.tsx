import type { Polyline } from "@sumizora/core";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { GestureArea } from "@/components/ui/GestureArea";
import { useTheme } from "@/hooks/useTheme";

import { createInkPath } from "./ink-path";
import { LiveInk } from "./LiveInk";
import { Paper } from "./Paper";
import { StaticStroke } from "./StaticStroke";
import { StrokeLayer } from "./StrokeLayer";
import { useInkGesture, type StrokeHandler } from "./useInkGesture";

interface InkCanvasProps extends PropsWithChildren {
  size: number;
  accessibilityLabel: string;
  /** Finished strokes, shown as they were drawn. */
  strokes?: readonly Polyline[];
  /** Appears over the finished strokes. */
  overlay?: ReactNode;
  onStroke: StrokeHandler;
}

/** A square to draw on. Children appear under the ink. Must not be inside a ScrollView. */
export function InkCanvas({
  size,
  accessibilityLabel,
  strokes = [],
  overlay,
  onStroke,
  children,
}: InkCanvasProps) {
  const { colors } = useTheme();
  const { gesture, ...inkValues } = useInkGesture(size, onStroke);
  return (
    <GestureArea gesture={gesture}>
      <View accessible role="img" aria-label={accessibilityLabel} testID="ink-canvas">
        <Paper size={size}>
          {children}
          {strokes.length > 0 && (
            <StrokeLayer>
              <StaticStroke path={strokes.map(createInkPath).join("")} color={colors.text} />
            </StrokeLayer>
          )}
          {overlay}
          <LiveInk {...inkValues} canvasSize={size} />
        </Paper>
      </View>
    </GestureArea>
  );
}
