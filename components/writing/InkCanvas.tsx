import type { Polyline } from "@sumizora/core";
import { type PropsWithChildren } from "react";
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
  onStroke: StrokeHandler;
}

/** A square to draw on. Children appear under the ink. Must not be inside a ScrollView. */
export function InkCanvas({ onStroke, ...props }: InkCanvasProps) {
  return <InkSurface {...props} {...useInkGesture(props.size, onStroke)} />;
}

type InkSurfaceProps = Omit<InkCanvasProps, "onStroke"> & ReturnType<typeof useInkGesture>;

/** Memoised, because the gesture's hook renders its caller again after every stroke. */
function InkSurface({
  size,
  accessibilityLabel,
  strokes = [],
  gesture,
  children,
  ...inkValues
}: InkSurfaceProps) {
  const { colors } = useTheme();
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
          <LiveInk {...inkValues} />
        </Paper>
      </View>
    </GestureArea>
  );
}
