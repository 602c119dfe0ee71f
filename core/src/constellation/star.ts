import type { KanjiSummary } from "../catalogue/types.ts";
import type { ItemState } from "../progress/types.ts";
import type { Point } from "../writing/point.ts";

/** Radius of the disc that holds a star's kanji, in layout units. No two discs overlap. */
export const STAR_RADIUS = 10;

/** One lesson gives a mastery of only 1/30, so learned stars start from this floor. */
const MIN_LEARNED_BRIGHTNESS = 0.3;

export interface Star extends Point {
  item: KanjiSummary;
  isLocked: boolean;
  /** From 0 (unseen or locked) to 1 (mastered). */
  brightness: number;
  /** How many stars in the same sky have this one as a part. */
  userCount: number;
}

export function getStarBrightness(state: Pick<ItemState, "stage" | "mastery"> | undefined): number {
  if (!state || state.stage === "unseen") return 0;
  return MIN_LEARNED_BRIGHTNESS + (1 - MIN_LEARNED_BRIGHTNESS) * Math.sqrt(state.mastery);
}
