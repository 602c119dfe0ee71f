import type { Kanji } from "@sumizora/core";
import { useState, type PropsWithChildren } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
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
  /**
   * Plays on mount; change the key to replay. "intro" is brisk and skipped under reduced motion.
   * "demonstration" is slow, for a learner who asked to see it.
   */
  animation?: "intro" | "demonstration";
  onAnimationEnd?: () => void;
  /** Later strokes appear as faint guides. */
  visibleStrokeCount?: number;
}

/** A large kanji drawn from its strokes. Children are SVG overlays in the stroke box. */
export function KanjiFigure({
  kanji,
  size,
  isPlain = false,
  animation,
  onAnimationEnd,
  visibleStrokeCount = kanji.strokes.length,
  children,
}: KanjiFigureProps) {
  const theme = useTheme();
  const prefersReducedMotion = useReducedMotion();
  const [animatedIndex, setAnimatedIndex] = useState(0);

  const isAnimated = animation === "demonstration" || (animation && !prefersReducedMotion);
  const drawnCount = isAnimated ? animatedIndex : visibleStrokeCount;
  const animatedPath = isAnimated ? kanji.strokes[animatedIndex] : undefined;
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
        {kanji.strokes.slice(0, drawnCount).map((path, index) => (
          <Path key={index} {...STROKE_PROPS} d={path} stroke={getColor(index)} />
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
}
