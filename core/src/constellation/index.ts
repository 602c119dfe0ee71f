export {
  CLOSE_UP_SCALE,
  fitCamera,
  frameLargestCluster,
  isInView,
  toLayoutPoint,
  type Camera,
  type ViewSize,
} from "./camera.ts";
export {
  createSky,
  cullSky,
  findNearestStar,
  getHomeStars,
  isLinkLit,
  type Sky,
  type StarLink,
} from "./sky.ts";
export { getStarBrightness, STAR_RADIUS, type Star } from "./star.ts";
