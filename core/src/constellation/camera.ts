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

const FIT_MARGIN = 3 * STAR_RADIUS;

/** Returns the closest camera, up to `maxScale`, that shows all `points` (at least one). */
export function fitCamera(
  points: readonly Point[],
  size: ViewSize,
  maxScale = CLOSE_UP_SCALE,
): Camera {
  const { center, width, height } = getBounds(points);
  const scale = Math.min(
    size.width / (width + 2 * FIT_MARGIN),
    size.height / (height + 2 * FIT_MARGIN),
    maxScale,
  );
  return { ...center, scale };
}

/** Returns a close-up of the largest cluster among `points` (at least one). */
export function frameLargestCluster(points: readonly Point[], size: ViewSize): Camera {
  const clusters = points.map((seed) => {
    const cluster = [seed];
    for (const point of points) {
      if (fitCamera([...cluster, point], size).scale === CLOSE_UP_SCALE) cluster.push(point);
    }
    return cluster;
  });
  const largestCluster = clusters.reduce((a, b) => (b.length > a.length ? b : a));
  return fitCamera(largestCluster, size);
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
