import {
  getBounds,
  getDistanceToPolyline,
  getEndpoints,
  getPolylineLength,
  getSinuosity,
  getVector,
  isFinitePoint,
  resamplePolyline,
  resolveVector,
  scalePoint,
  type Polyline,
} from "../polyline.ts";
import type { StrokeFeature } from "./types.ts";

const SAMPLE_COUNT = 16;
/** The longer side of a skeleton, close to that of a model kanji. */
const SKELETON_SIZE = 85;
/** A longer overshoot or a wider gap tells nothing more. */
const MAX_REACH = 16;
/** These make each feature vary between hands about as much as a reach does. */
const SCALES = { ratio: 20, length: 15, slant: 25, bend: 40 };

/** A whole kanji's strokes, evenly sampled, centred on the origin and at a standard size. */
export type Skeleton = readonly Polyline[];

export function createSkeleton(strokes: readonly Polyline[]): Skeleton {
  const sampled = strokes.map((stroke) =>
    resamplePolyline(stroke.filter(isFinitePoint), SAMPLE_COUNT),
  );
  const { center, width, height } = getBounds(sampled.flat());
  const scale = SKELETON_SIZE / Math.max(width, height);
  return sampled.map((stroke) =>
    stroke.map((point) => scalePoint(getVector(center, point), scale)),
  );
}

export function measureFeature(skeleton: Skeleton, feature: StrokeFeature): number {
  const stroke = skeleton[feature.strokeIndex]!;
  const other = skeleton[feature.otherIndex]!;
  switch (feature.kind) {
    case "start":
      return measureReach(stroke, other);
    case "end":
      return measureReach([...stroke].reverse(), other);
    case "ratio":
      return SCALES.ratio * Math.log(getPolylineLength(stroke) / getPolylineLength(other));
    case "length":
      return SCALES.length * Math.log(getPolylineLength(stroke));
    case "slant":
      return SCALES.slant * measureSlant(stroke);
    case "bend":
      return SCALES.bend * Math.log(getSinuosity(stroke));
  }
}

/** How far the first point of `stroke` lies past `other`: 0 if it touches, negative if short of it. */
function measureReach(stroke: Polyline, other: Polyline): number {
  const distances = stroke.map((point) => getDistanceToPolyline(point, other));
  // The least distance is about 0 if the strokes cross, and the end's own if it stops short.
  const reach = Math.min(MAX_REACH, distances[0]!) - 2 * Math.min(...distances);
  return Math.max(-MAX_REACH, reach);
}

/** In radians from down and to the right. No stroke runs the opposite way, so it never wraps. */
function measureSlant(stroke: Polyline): number {
  const { along, across } = resolveVector(getVector(...getEndpoints(stroke)), Math.PI / 4);
  return Math.atan2(across, along);
}
