import type { Kanji } from "@sumizora/core";
import { useDeferredValue } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { AnimatedFigure } from "@/components/kanji/AnimatedFigure";
import { KanjiFigure } from "@/components/kanji/KanjiFigure";
import { useIsVisible } from "@/hooks/useIsVisible";

/** A kanji that appears as a faint guide and then draws itself. */
export function IntroFigure(props: { kanji: Kanji; size: number }) {
  // Keeps the animation's set-up out of the frame that shows the card.
  const hasAppeared = useDeferredValue(useIsVisible(), false);
  if (useReducedMotion()) return <KanjiFigure {...props} />;
  if (hasAppeared) return <AnimatedFigure {...props} pace="brisk" />;
  return <KanjiFigure {...props} visibleStrokeCount={0} />;
}
