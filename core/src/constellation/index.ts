export {
  centerInBand,
  CLOSE_UP_SCALE,
  fitCamera,
  isInView,
  toLayoutPoint,
  type Camera,
  type ViewSize,
} from "./camera.ts";
export { createCompactSky } from "./compact-layout.ts";
export { findNearestStar, findTappedStar } from "./hit-test.ts";
export { frameAllStars, frameLatestStars, getHomeStars } from "./home.ts";
export { getLabelRadius, selectLabelledStars } from "./labels.ts";
export {
  createSky,
  cullSky,
  findStar,
  findStars,
  isLinkLit,
  isLinkShort,
  type Sky,
  type StarLink,
} from "./sky.ts";
export { getStarBrightness, isStarLit, sortByPriority, STAR_RADIUS, type Star } from "./star.ts";
