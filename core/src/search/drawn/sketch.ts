import { getCentroid, resamplePolyline, type Polyline } from "../../writing/polyline.ts";

export const POINTS_PER_STROKE = 3;
/** Each axis borrows this share of the other's variance, so that 一 is not stretched to a square. */
const VARIANCE_BLEND = 0.12;

/** A stroke reduced to its start, middle and end. */
export type StrokeSketch = Polyline;

/** The position and size of a group of strokes. */
export interface Frame {
  centerX: number;
  centerY: number;
  spreadX: number;
  spreadY: number;
}

export function sketchStroke(points: Polyline): StrokeSketch {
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
