import type { Point } from "./point.ts";

export type Polyline = readonly Point[];

export interface Bounds {
  center: Point;
  width: number;
  height: number;
}

export function isFinitePoint({ x, y }: Point): boolean {
  return Number.isFinite(x + y);
}

export function getDistance(a: Point, b: Point): number {
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  return Math.sqrt(dx * dx + dy * dy);
}

export function getVector(from: Point, to: Point): Point {
  return { x: to.x - from.x, y: to.y - from.y };
}

/** Returns the unit vector from `from` towards `to`, or the zero vector if they coincide. */
export function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to) || 1;
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

/** Splits a vector into its components along and across `heading`, which is in radians. */
export function resolveVector({ x, y }: Point, heading: number) {
  const cos = Math.cos(heading);
  const sin = Math.sin(heading);
  return { along: x * cos + y * sin, across: y * cos - x * sin };
}

/** Returns the unsigned angle between two vectors, in radians. */
export function getAngleBetween(a: Point, b: Point): number {
  return Math.abs(Math.atan2(a.x * b.y - a.y * b.x, a.x * b.x + a.y * b.y));
}

export function getEndpoints(points: Polyline): [start: Point, end: Point] {
  return [points[0]!, points[points.length - 1]!];
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function scalePoint({ x, y }: Point, scale: number): Point {
  return { x: x * scale, y: y * scale };
}

export function getDistanceToPolyline(point: Point, points: Polyline): number {
  let leastSquare = Infinity;
  for (let i = 1; i < points.length; i++) {
    const start = points[i - 1]!;
    const dx = points[i]!.x - start.x;
    const dy = points[i]!.y - start.y;
    const x = point.x - start.x;
    const y = point.y - start.y;
    const fraction = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy || 1)));
    leastSquare = Math.min(leastSquare, (x - fraction * dx) ** 2 + (y - fraction * dy) ** 2);
  }
  return Math.sqrt(leastSquare);
}

export function getPolylineLength(points: Polyline): number {
  let length = 0;
  for (let i = 1; i < points.length; i++) length += getDistance(points[i - 1]!, points[i]!);
  return length;
}

/** Returns the length divided by the distance between the ends: 1 for a straight line. */
export function getSinuosity(points: Polyline): number {
  return getPolylineLength(points) / getDistance(...getEndpoints(points));
}

export function getCentroid(points: Polyline): Point {
  let x = 0;
  let y = 0;
  for (const point of points) {
    x += point.x;
    y += point.y;
  }
  return { x: x / points.length, y: y / points.length };
}

export function getBounds(points: Polyline): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return {
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    width: right - left,
    height: bottom - top,
  };
}

/**
 * Returns `count` (at least 2) points evenly spaced by arc length, from `startFraction` to
 * `endFraction` of the length of `points`, which must not be empty.
 */
export function resamplePolyline(
  points: Polyline,
  count: number,
  startFraction = 0,
  endFraction = 1,
): Point[] {
  const length = getPolylineLength(points);
  if (length === 0) return Array.from({ length: count }, () => points[0]!);

  const spacing = (length * (endFraction - startFraction)) / (count - 1);
  const samples: Point[] = [];
  let index = 1;
  let segmentOffset = 0;
  let segmentLength = getDistance(points[0]!, points[1]!);
  while (samples.length < count) {
    const offset = length * startFraction + spacing * samples.length;
    while (segmentOffset + segmentLength < offset && index < points.length - 1) {
      segmentOffset += segmentLength;
      index++;
      segmentLength = getDistance(points[index - 1]!, points[index]!);
    }
    const fraction = segmentLength > 0 ? Math.min(1, (offset - segmentOffset) / segmentLength) : 0;
    samples.push(interpolatePoint(points[index - 1]!, points[index]!, fraction));
  }
  return samples;
}
