import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { COLUMN_STYLE, GAP, GUTTER, MAX_COLUMN_WIDTH } from "@/constants/layout";
import { useLayoutSize } from "@/hooks/useLayoutSize";

import { useIsCompact } from "./useIsCompact";

interface WritingLayoutProps extends PropsWithChildren {
  prompt: ReactNode;
  renderCanvas: (size: number) => ReactNode;
  buttons: ReactNode;
}

/**
 * Fills its parent without scrolling: one column, or two on a phone in landscape. Children follow
 * the canvas, which stays in place when their height changes.
 */
export function WritingLayout({ prompt, renderCanvas, buttons, children }: WritingLayoutProps) {
  const { width, height } = useWindowDimensions();
  const [canvasArea, handleCanvasLayout] = useLayoutSize();
  const isCompact = useIsCompact();
  const gap = isCompact ? 6 : GAP;

  const canvas =
    canvasArea && renderCanvas(Math.floor(Math.min(canvasArea.width, canvasArea.height)));
  const controls = (
    <>
      {children}
      <View style={styles.buttons}>{buttons}</View>
    </>
  );

  if (isCompact && width > height) {
    return (
      <View style={styles.columns}>
        <View key="canvas" style={[styles.canvasArea, styles.fill]} onLayout={handleCanvasLayout}>
          {canvas}
        </View>
        <View style={[styles.fill, { gap }]}>
          {prompt}
          {controls}
        </View>
      </View>
    );
  }
  const fullCanvasSize = Math.min(width, MAX_COLUMN_WIDTH) - 2 * GUTTER;
  return (
    <View style={[styles.column, { gap }]}>
      {prompt}
      <View
        key="canvas"
        style={[styles.canvasArea, { height: fullCanvasSize }]}
        onLayout={handleCanvasLayout}
      >
        {canvas}
      </View>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...COLUMN_STYLE, flex: 1 },
  columns: {
    ...COLUMN_STYLE,
    maxWidth: 1.2 * MAX_COLUMN_WIDTH,
    flex: 1,
    flexDirection: "row",
    gap: GUTTER,
  },
  canvasArea: { flexShrink: 1, alignItems: "center" },
  buttons: { flexGrow: 1, justifyContent: "flex-end" },
});
