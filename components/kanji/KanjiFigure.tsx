import type { Kanji } from "@sumizora/core";
import { memo, useState, type PropsWithChildren } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";

import { AnimatedStroke } from "./AnimatedStroke";
import { getStrokeColor } from "./part-colors";
import { STROKE_PROPS, STROKE_VIEW_BOX } from "./stroke-props";

const DEMONSTRATION_SPEED = 0.45;

interface KanjiFigureProps extends PropsWithChildren {
  kanji: Kanji;
  size: number;
  /** Draws in ink alone, without the parts' colours. */
  isPlain?: boolean;
  /** "intro" is brisk and "demonstration" is slow. Change the key to replay. */
  animation?: "intro" | "demonstration";
  onAnimationEnd?: () => void;
  /** Later strokes appear as faint guides. */
  visibleStrokeCount?: number;
}

/** A large kanji drawn from its strokes. Children are SVG overlays in the stroke box. */
export const KanjiFigure = memo(function KanjiFigure({
  kanji,
  size,
  isPlain = false,
  animation,
  onAnimationEnd,
  visibleStrokeCount = kanji.strokes.length,
  children,
}: KanjiFigureProps) {
  const theme = useTheme();
  const [animatedIndex, setAnimatedIndex] = useState(0);

  const drawnCount = animation ? animatedIndex : visibleStrokeCount;
  const animatedPath = animation ? kanji.strokes[animatedIndex] : undefined;
  const guidePath = kanji.strokes.slice(drawnCount).join("");

  function getColor(strokeIndex: number): string {
    return isPlain ? theme.colors.text : getStrokeColor(theme, kanji, strokeIndex);
  }

  function advanceStroke(): void {
    setAnimatedIndex(animatedIndex + 1);
    if (animatedIndex + 1 === kanji.strokes.length) onAnimationEnd?.();
  }

  return (
    <View accessible role="img" aria-label={kanji.id} accessibilityLanguage="ja">
      <Svg width={size} height={size} viewBox={STROKE_VIEW_BOX}>
        {guidePath !== "" && <Path {...STROKE_PROPS} d={guidePath} stroke={theme.colors.guide} />}
        {joinByColor(kanji.strokes.slice(0, drawnCount), getColor).map(([color, path]) => (
          <Path key={color} {...STROKE_PROPS} d={path} stroke={color} />
        ))}
        {animatedPath !== undefined && (
          <AnimatedStroke
            key={animatedIndex}
            path={animatedPath}
            color={getColor(animatedIndex)}
            speed={animation === "demonstration" ? DEMONSTRATION_SPEED : 1}
            onFinish={advanceStroke}
          />
        )}
        {children}
      </Svg>
    </View>
  );
});

/** Returns one path for each colour, which mounts faster than one for each stroke. */
function joinByColor(strokes: readonly string[], getColor: (strokeIndex: number) => string) {
  const pathsByColor = new Map<string, string>();
  strokes.forEach((path, index) => {
    const color = getColor(index);
    pathsByColor.set(color, (pathsByColor.get(color) ?? "") + path);
  });
  return [...pathsByColor];
}
