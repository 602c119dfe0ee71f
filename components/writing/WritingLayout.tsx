import type { Kanji } from "@sumizora/core";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { COLUMN_STYLE, GAP, GUTTER, MAX_COLUMN_WIDTH } from "@/constants/layout";
import { useLayoutSize } from "@/hooks/useLayoutSize";

import type { Feedback } from "./feedback";
import { FeedbackCard } from "./FeedbackCard";
import { WritingPrompt } from "./WritingPrompt";

const MIN_SPACIOUS_HEIGHT = 700;
const CORNER_WIDTH = 64;

interface WritingLayoutProps {
  kanji: Kanji;
  caption?: string;
  /** Beside the prompt. */
  cornerAction?: ReactNode;
  renderCanvas: (size: number) => ReactNode;
  progress?: ReactNode;
  feedback: Feedback;
  earnedXp?: number;
  buttons: ReactNode;
}

/** Fills its parent without scrolling: one column, or two on a phone in landscape. */
export function WritingLayout(props: WritingLayoutProps) {
  const { kanji, caption, cornerAction, renderCanvas, progress, feedback, earnedXp, buttons } =
    props;
  const { width, height } = useWindowDimensions();
  const [canvasArea, handleCanvasLayout] = useLayoutSize();
  const isCompact = height < MIN_SPACIOUS_HEIGHT;
  const hasTwoColumns = isCompact && width > height;
  const gap = isCompact ? 6 : GAP;

  const prompt = (
    <View style={styles.promptRow}>
      {cornerAction !== undefined && <View style={styles.corner} />}
      <WritingPrompt kanji={kanji} caption={caption} isCompact={isCompact} />
      {cornerAction !== undefined && <View style={styles.corner}>{cornerAction}</View>}
    </View>
  );
  const canvas =
    canvasArea && renderCanvas(Math.floor(Math.min(canvasArea.width, canvasArea.height)));
  const controls = (
    <>
      <View style={styles.progress}>{progress}</View>
      <FeedbackCard feedback={feedback} earnedXp={earnedXp} isCompact={isCompact} />
      <View style={styles.buttons}>{buttons}</View>
    </>
  );

  if (hasTwoColumns) {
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
    <View style={[styles.column, { gap, paddingTop: isCompact ? 0 : 4 }]}>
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
  promptRow: { flexGrow: 1, flexDirection: "row", alignItems: "center" },
  corner: { width: CORNER_WIDTH, alignItems: "flex-end" },
  canvasArea: { flexShrink: 1, alignItems: "center" },
  progress: { height: 16, justifyContent: "center" },
  buttons: { flexGrow: 1, justifyContent: "flex-end" },
});
