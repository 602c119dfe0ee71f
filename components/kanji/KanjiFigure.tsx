import type { Kanji } from "@sumizora/core";
import { type PropsWithChildren } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";

import { getStrokeColor } from "./part-colors";
import { STROKE_PROPS, STROKE_VIEW_BOX } from "./stroke-props";

interface KanjiFigureProps extends PropsWithChildren {
  kanji: Kanji;
  size: number;
  /** Draws in ink alone, without the parts' colours. */
  isPlain?: boolean;
  /** Later strokes appear as faint guides. */
  visibleStrokeCount?: number;
}

/** A large kanji drawn from its strokes. Children are SVG overlays in the stroke box. */
export function KanjiFigure({
  kanji,
  size,
  isPlain = false,
  visibleStrokeCount = Infinity,
  children,
}: KanjiFigureProps) {
  const theme = useTheme();
  const guidePath = kanji.strokes.slice(visibleStrokeCount).join("");

  function getColor(strokeIndex: number): string {
    return isPlain ? theme.colors.text : getStrokeColor(theme, kanji, strokeIndex);
  }

  return (
    <View accessible role="img" aria-label={kanji.id} accessibilityLanguage="ja">
      <Svg width={size} height={size} viewBox={STROKE_VIEW_BOX}>
        {guidePath !== "" && <Path {...STROKE_PROPS} d={guidePath} stroke={theme.colors.guide} />}
        {joinByColor(kanji.strokes.slice(0, visibleStrokeCount), getColor).map(([color, path]) => (
          <Path key={color} {...STROKE_PROPS} d={path} stroke={color} />
        ))}
        {children}
      </Svg>
    </View>
  );
}

/** Returns one path for each colour, which mounts faster than one for each stroke. */
function joinByColor(strokes: readonly string[], getColor: (strokeIndex: number) => string) {
  const pathsByColor = new Map<string, string>();
  strokes.forEach((path, index) => {
    const color = getColor(index);
    pathsByColor.set(color, (pathsByColor.get(color) ?? "") + path);
  });
  return [...pathsByColor];
}
