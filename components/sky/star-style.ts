import { STAR_RADIUS, type Star } from "@sumizora/core";

/** From this scale up, a star is a disc that holds its kanji. */
const MIN_LABEL_SCALE = 0.95;
const BRIGHTNESS_STEP_COUNT = 5;

export interface StarGroup {
  isLocked: boolean;
  brightness: number;
  stars: Star[];
}

export function isCloseUp(scale: number): boolean {
  return scale >= MIN_LABEL_SCALE;
}

/** In layout units. From afar, dots shrink more slowly than the sky so that they stay visible. */
export function getDrawnRadius(brightness: number, scale: number): number {
  return isCloseUp(scale) ? STAR_RADIUS : (2 + 2.4 * brightness) / scale ** 0.45;
}

/** Groups stars that are drawn alike, dimmest first. */
export function groupStarsByStyle(stars: readonly Star[]): [key: number, group: StarGroup][] {
  const groups = new Map<number, StarGroup>();
  for (const star of stars) {
    const brightness = Math.round(star.brightness * BRIGHTNESS_STEP_COUNT) / BRIGHTNESS_STEP_COUNT;
    const key = star.isLocked ? -1 : brightness;
    const group = groups.get(key) ?? { isLocked: star.isLocked, brightness, stars: [] };
    group.stars.push(star);
    groups.set(key, group);
  }
  return [...groups].sort(([a], [b]) => a - b);
}
