import { getBounds, type Point } from "../writing/index.ts";
import { STAR_RADIUS } from "./star.ts";

/** The layout point at the centre of the view, and the screen points per layout unit. */
export interface Camera extends Point {
  scale: number;
}

/** In screen points. */
export interface ViewSize {
  width: number;
  height: number;
}

/** A comfortable scale for reading the kanji in the stars. */
export const CLOSE_UP_SCALE = 1.5;

const FIT_MARGIN = 2 * STAR_RADIUS;
/** In screen points, because a label does not shrink with the sky. */
const MIN_FIT_MARGIN = 16;

/** Returns the closest camera, up to `maxScale`, that shows all `points` (at least one). */
export function fitCamera(
  points: readonly Point[],
  size: ViewSize,
  maxScale = CLOSE_UP_SCALE,
): Camera {
  const { center, width, height } = getBounds(points);
  const fitAxis = (extent: number, length: number) =>
    Math.min(length / (extent + 2 * FIT_MARGIN), Math.max(length - 2 * MIN_FIT_MARGIN, 1) / extent);
  const scale = Math.min(fitAxis(width, size.width), fitAxis(height, size.height), maxScale);
  return { ...center, scale };
}

/** Whether any of the disc of a star at `point` is visible. */
export function isInView(point: Point, camera: Camera, size: ViewSize): boolean {
  return (
    (Math.abs(point.x - camera.x) - STAR_RADIUS) * camera.scale <= size.width / 2 &&
    (Math.abs(point.y - camera.y) - STAR_RADIUS) * camera.scale <= size.height / 2
  );
}

export function toLayoutPoint(screenPoint: Point, camera: Camera, size: ViewSize): Point {
  return {
    x: camera.x + (screenPoint.x - size.width / 2) / camera.scale,
    y: camera.y + (screenPoint.y - size.height / 2) / camera.scale,
  };
}

/** A horizontal strip of a view, in screen points. */
interface Band {
  top: number;
  height: number;
}

/** Shifts `camera` so that what it had at the centre of the view is at the centre of `band`. */
export function centerInBand({ x, y, scale }: Camera, band: Band, size: ViewSize): Camera {
  return { x, y: y + ((size.height - band.height) / 2 - band.top) / scale, scale };
}
