import type { Finder, Point } from "@sumizora/core";
import { useDeferredValue, type Dispatch, type SetStateAction } from "react";
import { StyleSheet, View } from "react-native";

import { InkCanvas } from "@/components/writing/InkCanvas";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useScreenInsets } from "@/hooks/useScreenInsets";

import { CandidateTiles } from "./CandidateTiles";
import { ResponsiveStack } from "./ResponsiveStack";

interface DrawPanelProps {
  finder: Finder;
  strokes: Point[][];
  onChange: Dispatch<SetStateAction<Point[][]>>;
}

export function DrawPanel({ finder, strokes, onChange }: DrawPanelProps) {
  const { bottom } = useScreenInsets();
  const [area, handleLayout] = useLayoutSize();
  // The ink is shown before the match is computed.
  const matchedStrokes = useDeferredValue(strokes);
  const results = finder.findDrawn(matchedStrokes);

  function addStroke(points: Point[]): void {
    const isTap = points.length < 2;
    if (!isTap) onChange((earlierStrokes) => [...earlierStrokes, points]);
  }

  return (
    <ResponsiveStack fillsParent>
      <CandidateTiles
        layout="strip"
        results={results}
        emptyMessage={matchedStrokes.length === 0 ? "Matches appear as you draw" : "No kanji match"}
      />
      <View onLayout={handleLayout} style={[styles.area, { marginBottom: bottom }]}>
        {area && (
          <InkCanvas
            size={Math.min(area.width, area.height)}
            accessibilityLabel="Canvas: draw a kanji to find it"
            strokes={strokes}
            onStroke={addStroke}
          />
        )}
      </View>
    </ResponsiveStack>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center" },
});
