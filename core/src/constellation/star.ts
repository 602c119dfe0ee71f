import type { KanjiSummary } from "../catalogue/types.ts";
import { compareStrings } from "../compare-strings.ts";
import type { ItemState, LocalDate } from "../progress/types.ts";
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
  /** Empty unless the star is lit. */
  learnedOn: LocalDate;
  /** How many stars in the same sky have this one as a part. */
  userCount: number;
}

export function getStarBrightness(state: Pick<ItemState, "stage" | "mastery"> | undefined): number {
  if (!state || state.stage === "unseen") return 0;
  return MIN_LEARNED_BRIGHTNESS + (1 - MIN_LEARNED_BRIGHTNESS) * Math.sqrt(state.mastery);
}

export function isStarLit({ brightness }: Star): boolean {
  return brightness > 0;
}

/** Orders `stars`, given in path order: lit ones from the newest, then unseen, then locked. */
export function sortByPriority(stars: readonly Star[]): Star[] {
  const compareDates = (a: Star, b: Star) => compareStrings(a.learnedOn, b.learnedOn);
  return [
    ...stars.filter(isStarLit).sort(compareDates).reverse(),
    ...stars.filter((star) => !isStarLit(star) && !star.isLocked),
    ...stars.filter((star) => star.isLocked),
  ];
}
