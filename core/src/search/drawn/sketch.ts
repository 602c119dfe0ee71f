import { getCentroid, resamplePolyline, type Polyline } from "../../writing/polyline.ts";

export const POINTS_PER_STROKE = 4;
export const VALUES_PER_STROKE = 2 * POINTS_PER_STROKE;
/** Each axis borrows this share of the other's variance, so that 一 is not stretched to a square. */
const VARIANCE_BLEND = 0.12;

/** A stroke reduced to evenly spaced points: x0, y0, x1, y1 and so on. */
export type StrokeSketch = readonly number[];

/** The position and size of a group of strokes. */
export interface Frame {
  centerX: number;
  centerY: number;
  spreadX: number;
  spreadY: number;
}

export function sampleStroke(points: Polyline): Polyline {
  return resamplePolyline(points, POINTS_PER_STROKE);
}

/** Uses moments, which one missing or overlong stroke disturbs less than a bounding box. */
export function measureFrame(points: Polyline): Frame {
  const center = getCentroid(points);
  const variance = getCentroid(
    points.map(({ x, y }) => ({ x: (x - center.x) ** 2, y: (y - center.y) ** 2 })),
  );
  return {
    centerX: center.x,
    centerY: center.y,
    spreadX: Math.sqrt(variance.x + VARIANCE_BLEND * variance.y),
    spreadY: Math.sqrt(variance.y + VARIANCE_BLEND * variance.x),
  };
}

/** Returns the sketch of `samples` relative to `frame`, in units of its spread. */
export function normalizeStroke(samples: Polyline, frame: Frame): StrokeSketch {
  return samples.flatMap(({ x, y }) => [
    (x - frame.centerX) / frame.spreadX,
    (y - frame.centerY) / frame.spreadY,
  ]);
}
