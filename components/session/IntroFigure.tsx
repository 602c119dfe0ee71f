import type { Kanji } from "@sumizora/core";
import { useReducedMotion } from "react-native-reanimated";

import { KanjiFigure } from "@/components/kanji/KanjiFigure";
import { useHasElapsed } from "@/hooks/useHasElapsed";

/** Keeps the animation's set-up out of the frame that shows the card. */
const ANIMATION_DELAY_MS = 100;

/** A kanji that appears as a faint guide and then draws itself. */
export function IntroFigure(props: { kanji: Kanji; size: number }) {
  const prefersReducedMotion = useReducedMotion();
  const hasStarted = useHasElapsed(ANIMATION_DELAY_MS);
  if (hasStarted || prefersReducedMotion) return <KanjiFigure {...props} animation="intro" />;
  return <KanjiFigure {...props} visibleStrokeCount={0} />;
}
