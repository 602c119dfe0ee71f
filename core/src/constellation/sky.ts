import type { KanjiSummary } from "../catalogue/types.ts";
import type { LocalDate } from "../progress/types.ts";
import { getDistance } from "../writing/index.ts";
import { isInView, type Camera, type ViewSize } from "./camera.ts";
import { isStarLit, STAR_RADIUS, type Star } from "./star.ts";

/** In layout units. A longer link crosses other stars. */
const MAX_SHORT_LINK_LENGTH = 7.5 * STAR_RADIUS;

export interface StarLink {
  from: Star;
  to: Star;
}

export interface Sky {
  /** In path order. */
  stars: readonly Star[];
  /** From each part to each star that has it. */
  partLinks: readonly StarLink[];
  /** Between stars whose shared part is not in this sky. */
  siblingLinks: readonly StarLink[];
}

interface StarAppearance {
  isLocked: (item: KanjiSummary) => boolean;
  getBrightness: (item: KanjiSummary) => number;
  getLearnedOn?: (item: KanjiSummary) => LocalDate | null | undefined;
}

/** Puts `items`, given in path order, at their positions in the bundled layout. */
export function createSky(items: readonly KanjiSummary[], appearance: StarAppearance): Sky {
  const stars = items.map((item): Star => {
    const isLocked = appearance.isLocked(item);
    const brightness = isLocked ? 0 : appearance.getBrightness(item);
    const learnedOn = (brightness > 0 && appearance.getLearnedOn?.(item)) || "";
    return { item, x: item.star.x, y: item.star.y, isLocked, brightness, learnedOn, userCount: 0 };
  });
  const partLinks = listPartLinks(stars);
  for (const { from } of partLinks) from.userCount += 1;
  return { stars, partLinks, siblingLinks: [] };
}

export function listPartLinks(stars: readonly Star[]): StarLink[] {
  const starsById = new Map<string, Star>();
  const links: StarLink[] = [];
  for (const star of stars) {
    starsById.set(star.item.id, star);
    for (const componentId of star.item.componentIds) {
      const part = starsById.get(componentId);
      if (part) links.push({ from: part, to: star });
    }
  }
  return links;
}

export function findStar(sky: Sky, id: string | undefined): Star | undefined {
  return sky.stars.find(({ item }) => item.id === id);
}

/** Returns the stars of those `ids` that `sky` has, in the order of `ids`. */
export function findStars(sky: Sky, ids: readonly string[]): Star[] {
  const idSet = new Set(ids);
  return sky.stars
    .filter(({ item }) => idSet.has(item.id))
    .sort((a, b) => ids.indexOf(a.item.id) - ids.indexOf(b.item.id));
}

export function isLinkLit({ from, to }: StarLink): boolean {
  return isStarLit(from) && isStarLit(to);
}

export function isLinkShort({ from, to }: StarLink): boolean {
  return getDistance(from, to) <= MAX_SHORT_LINK_LENGTH;
}

/** Returns the stars in view, and the links with at least one end in view. */
export function cullSky(sky: Sky, camera: Camera, size: ViewSize): Sky {
  const isStarInView = (star: Star) => isInView(star, camera, size);
  const isLinkInView = ({ from, to }: StarLink) => isStarInView(from) || isStarInView(to);
  return {
    stars: sky.stars.filter(isStarInView),
    partLinks: sky.partLinks.filter(isLinkInView),
    siblingLinks: sky.siblingLinks.filter(isLinkInView),
  };
}
