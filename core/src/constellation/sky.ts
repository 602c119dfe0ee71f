import type { KanjiSummary } from "../catalogue/types.ts";
import { getDistance, type Point } from "../writing/index.ts";
import { isInView, type Camera, type ViewSize } from "./camera.ts";
import type { Star } from "./star.ts";

export interface StarLink {
  part: Star;
  user: Star;
}

export interface Sky {
  /** In path order. */
  stars: readonly Star[];
  familyLinks: readonly StarLink[];
  /** Links across families, between learned stars only. */
  crossLinks: readonly StarLink[];
}

interface StarAppearance {
  isLocked: (item: KanjiSummary) => boolean;
  getBrightness: (item: KanjiSummary) => number;
}

export function createSky(items: readonly KanjiSummary[], appearance: StarAppearance): Sky {
  const starsById = new Map<string, Star>();
  const familyLinks: StarLink[] = [];
  const crossLinks: StarLink[] = [];

  for (const item of items) {
    const isLocked = appearance.isLocked(item);
    const brightness = isLocked ? 0 : appearance.getBrightness(item);
    const user: Star = { item, x: item.star.x, y: item.star.y, isLocked, brightness, userCount: 0 };
    starsById.set(item.id, user);

    for (const componentId of item.componentIds) {
      const part = starsById.get(componentId);
      if (!part) continue;
      part.userCount += 1;
      const link = { part, user };
      if (part.item.star.familyIndex === item.star.familyIndex) familyLinks.push(link);
      else if (isLinkLit(link)) crossLinks.push(link);
    }
  }
  return { stars: [...starsById.values()], familyLinks, crossLinks };
}

/** Returns the learned stars, or the first star of the path while there are none. */
export function getHomeStars({ stars }: Sky): Star[] {
  const learnedStars = stars.filter(({ brightness }) => brightness > 0);
  return learnedStars.length > 0 ? learnedStars : stars.slice(0, 1);
}

export function isLinkLit({ part, user }: StarLink): boolean {
  return part.brightness > 0 && user.brightness > 0;
}

/** Returns the stars in view, and the links with at least one end in view. */
export function cullSky(sky: Sky, camera: Camera, size: ViewSize): Sky {
  const isStarInView = (star: Star) => isInView(star, camera, size);
  const isLinkInView = ({ part, user }: StarLink) => isStarInView(part) || isStarInView(user);
  return {
    stars: sky.stars.filter(isStarInView),
    familyLinks: sky.familyLinks.filter(isLinkInView),
    crossLinks: sky.crossLinks.filter(isLinkInView),
  };
}

export function findNearestStar(sky: Sky, point: Point, maxDistance: number): Star | undefined {
  let nearestStar: Star | undefined;
  let nearestDistance = maxDistance;
  for (const star of sky.stars) {
    const distance = getDistance(star, point);
    if (distance <= nearestDistance) {
      nearestStar = star;
      nearestDistance = distance;
    }
  }
  return nearestStar;
}
