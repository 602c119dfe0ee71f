import type { Kanji } from "@sumizora/core";
import { useReducedMotion } from "react-native-reanimated";

import { AnimatedFigure } from "@/components/kanji/AnimatedFigure";
import { KanjiFigure } from "@/components/kanji/KanjiFigure";

/** A kanji that appears as a faint guide and then draws itself. */
export function IntroFigure(props: { kanji: Kanji; size: number }) {
  if (useReducedMotion()) return <KanjiFigure {...props} />;
  return <AnimatedFigure {...props} pace="brisk" />;
}
