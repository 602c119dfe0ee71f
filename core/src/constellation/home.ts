import { fitCamera, type Camera, type ViewSize } from "./camera.ts";
import type { Sky } from "./sky.ts";
import { isStarLit, sortByPriority, type Star } from "./star.ts";

/** At this scale every star has room for its label. */
const MIN_READABLE_SCALE = 0.9;
/** A few stars fill the screen up to this scale. */
const MAX_OVERVIEW_SCALE = 2.2;
/** In screen points: keeps the newest star away from the edge. */
const SIDE_MARGIN = 16;
const LATEST_STAR_COUNT = 15;

/** Returns the lit stars from the newest, or the first star of the path while there are none. */
export function getHomeStars({ stars }: Sky): Star[] {
  const litStars = stars.filter(isStarLit);
  return litStars.length > 0 ? sortByPriority(litStars) : stars.slice(0, 1);
}

/** Frames the first home star, with as many of the next ones as can be read with it. */
export function frameLatestStars(sky: Sky, size: ViewSize): Camera {
  const frame = { width: size.width - 2 * SIDE_MARGIN, height: size.height };
  const framedStars: Star[] = [];
  for (const star of getHomeStars(sky).slice(0, LATEST_STAR_COUNT)) {
    if (fitCamera([...framedStars, star], frame).scale >= MIN_READABLE_SCALE)
      framedStars.push(star);
  }
  return fitCamera(framedStars, frame);
}

export function frameAllStars(sky: Sky, size: ViewSize): Camera {
  return fitCamera(sky.stars, size, MAX_OVERVIEW_SCALE);
}
