import { memoizeByIdentity } from "./memoize.ts";
import type { Point } from "./point.ts";
import {
  getCentroid,
  getDistance,
  getPolylineLength,
  getVector,
  isFinitePoint,
  resamplePolyline,
  type Polyline,
} from "./polyline.ts";

const SAMPLE_COUNT = 12;
/** A finger slips as it lands and lifts, so both ends are left out of the samples. */
const TRIM_LENGTH = 2;
const MAX_TRIM_FRACTION = 0.12;
/** Movement between closer points is sensor noise, which would inflate the length. */
const MIN_POINT_SPACING = 1.5;

/** What is compared between two strokes, independent of speed and sampling rate. */
export interface StrokeProfile {
  samples: Polyline;
  centroid: Point;
  /** Root-mean-square distance of the samples from the centroid. */
  radius: number;
  length: number;
  /** Start-to-end direction, in radians. */
  heading: number;
}

/** Profiles `points` from `startFraction` to `endFraction` of its length. */
export function createStrokeProfile(
  points: Polyline,
  startFraction = 0,
  endFraction = 1,
): StrokeProfile {
  const span = endFraction - startFraction;
  const length = getPolylineLength(points) * span;
  const trim = Math.min(TRIM_LENGTH / length, MAX_TRIM_FRACTION) * span;
  const samples = resamplePolyline(points, SAMPLE_COUNT, startFraction + trim, endFraction - trim);
  return summarizeSamples(samples, length);
}

/** Returns `profile` with each sample moved by `transform`, which must be nearly rigid. */
export function transformProfile(
  profile: StrokeProfile,
  transform: (point: Point) => Point,
): StrokeProfile {
  const moved = summarizeSamples(profile.samples.map(transform), profile.length);
  return { ...moved, length: (profile.length * moved.radius) / profile.radius };
}

function summarizeSamples(samples: Polyline, length: number): StrokeProfile {
  const centroid = getCentroid(samples);
  let squareSum = 0;
  for (const { x, y } of samples) squareSum += (x - centroid.x) ** 2 + (y - centroid.y) ** 2;
  const chord = getVector(samples[0]!, samples[SAMPLE_COUNT - 1]!);
  return {
    samples,
    centroid,
    radius: Math.sqrt(squareSum / SAMPLE_COUNT),
    length,
    heading: Math.atan2(chord.y, chord.x),
  };
}

export function createDrawnProfile(drawn: Polyline): StrokeProfile {
  const spaced = [drawn[0]!];
  for (const point of drawn) {
    if (getDistance(point, spaced[spaced.length - 1]!) >= MIN_POINT_SPACING) spaced.push(point);
  }
  spaced.push(drawn[drawn.length - 1]!);
  return createStrokeProfile(spaced);
}

/** Cached, since every later check of the attempt needs an accepted stroke again. */
export const getDrawnProfile = memoizeByIdentity((stroke: Polyline) =>
  createDrawnProfile(stroke.filter(isFinitePoint)),
);
