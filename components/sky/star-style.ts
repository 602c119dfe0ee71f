import { getLabelRadius, type Star } from "@sumizora/core";

const BRIGHTNESS_STEP_COUNT = 5;
const MIN_HUB_USER_COUNT = 4;

/** In drawing order. A hub is a much-used part, whose dot is larger. A label holds its kanji. */
const SHAPES = ["dot", "hub", "label"] as const;

export interface StarEmphasis {
  /** The stars that show their kanji. */
  labelledStars?: ReadonlySet<Star>;
  /** If given, all other stars are dimmed. */
  highlightedStars?: ReadonlySet<Star>;
}

export interface StarGroup {
  shape: (typeof SHAPES)[number];
  isLocked: boolean;
  isDimmed: boolean;
  brightness: number;
  stars: Star[];
}

/** In layout units. From afar, dots shrink more slowly than the sky so that they stay visible. */
export function getDrawnRadius({ shape, brightness }: StarGroup, scale: number): number {
  if (shape === "label") return getLabelRadius(scale);
  return (shape === "hub" ? 2.2 + 2 * brightness : 1.5 + 1.1 * brightness) / scale ** 0.55;
}

/** Groups stars that are drawn alike, in drawing order. */
export function groupStarsByStyle(
  stars: readonly Star[],
  { labelledStars, highlightedStars }: StarEmphasis,
): [key: number, group: StarGroup][] {
  const groups = new Map<number, StarGroup>();
  for (const star of stars) {
    const { isLocked } = star;
    const dotShape = star.userCount >= MIN_HUB_USER_COUNT ? "hub" : "dot";
    const shape = labelledStars?.has(star) ? "label" : dotShape;
    const step = Math.round(star.brightness * BRIGHTNESS_STEP_COUNT);
    const isDimmed = highlightedStars?.has(star) === false;
    const key = 100 * SHAPES.indexOf(shape) + (isDimmed ? 0 : 10) + (isLocked ? -1 : step);
    const brightness = step / BRIGHTNESS_STEP_COUNT;
    const group = groups.get(key) ?? { shape, isLocked, isDimmed, brightness, stars: [] };
    group.stars.push(star);
    groups.set(key, group);
  }
  return [...groups].sort(([a], [b]) => a - b);
}
