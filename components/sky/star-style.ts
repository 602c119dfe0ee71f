import { STAR_RADIUS, type Star } from "@sumizora/core";

/** From this scale up, a star is a disc that holds its kanji. */
const MIN_LABEL_SCALE = 0.95;
const BRIGHTNESS_STEP_COUNT = 5;
const MIN_HUB_USER_COUNT = 4;

interface StarStyle {
  isLocked: boolean;
  /** A much-used part, which looks larger from afar. */
  isHub: boolean;
  brightness: number;
}

export interface StarGroup extends StarStyle {
  stars: Star[];
}

export const BRIGHTEST_STYLE: StarStyle = { isLocked: false, isHub: true, brightness: 1 };

export function isCloseUp(scale: number): boolean {
  return scale >= MIN_LABEL_SCALE;
}

/** In layout units. From afar, dots shrink more slowly than the sky so that they stay visible. */
export function getDrawnRadius({ brightness, isHub }: StarStyle, scale: number): number {
  if (isCloseUp(scale)) return STAR_RADIUS;
  return (isHub ? 2.2 + 2 * brightness : 1.5 + 1.1 * brightness) / scale ** 0.55;
}

/** Groups stars that are drawn alike, dimmest first. */
export function groupStarsByStyle(stars: readonly Star[]): [key: number, group: StarGroup][] {
  const groups = new Map<number, StarGroup>();
  for (const star of stars) {
    const { isLocked } = star;
    const isHub = star.userCount >= MIN_HUB_USER_COUNT;
    const step = Math.round(star.brightness * BRIGHTNESS_STEP_COUNT);
    const key = 2 * (isLocked ? -1 : step) + Number(isHub);
    const brightness = step / BRIGHTNESS_STEP_COUNT;
    const group = groups.get(key) ?? { isLocked, isHub, brightness, stars: [] };
    group.stars.push(star);
    groups.set(key, group);
  }
  return [...groups].sort(([a], [b]) => a - b);
}
