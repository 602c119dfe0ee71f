import type { Point } from "../../writing/point.ts";
import {
  getAngleBetween,
  getBounds,
  getDistance,
  getPolylineLength,
  getVector,
  interpolatePoint,
  type Polyline,
} from "../../writing/polyline.ts";

/** Relative to the size of the whole drawing. */
const TOLERANCE = 0.03;
const MAX_HOOK_LENGTH = 0.08;
const MIN_CORNER_RADIANS = (35 * Math.PI) / 180;

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const along = getVector(start, end);
  const toPoint = getVector(start, point);
  const fraction = (toPoint.x * along.x + toPoint.y * along.y) / (along.x ** 2 + along.y ** 2 || 1);
  return getDistance(point, interpolatePoint(start, end, Math.max(0, Math.min(1, fraction))));
}

/** Returns the indexes between `first` and `last` that the Douglas-Peucker algorithm keeps. */
function findVertices(points: Polyline, first: number, last: number, tolerance: number): number[] {
  let farthest = first;
  let maxDistance = tolerance;
  for (let index = first + 1; index < last; index++) {
    const distance = getDistanceToSegment(points[index]!, points[first]!, points[last]!);
    if (distance > maxDistance) [farthest, maxDistance] = [index, distance];
  }
  if (farthest === first) return [];
  return [
    ...findVertices(points, first, farthest, tolerance),
    farthest,
    ...findVertices(points, farthest, last, tolerance),
  ];
}

function splitStroke(points: Polyline, size: number): Polyline[] {
  const last = points.length - 1;
  const vertices = [0, ...findVertices(points, 0, last, TOLERANCE * size), last];
  const corners = vertices.filter((vertex, rank) => {
    const [before, after] = [vertices[rank - 1], vertices[rank + 1]];
    if (before === undefined || after === undefined) return true;
    const incoming = getVector(points[before]!, points[vertex]!);
    return (
      getAngleBetween(incoming, getVector(points[vertex]!, points[after]!)) > MIN_CORNER_RADIANS
    );
  });
  const lines = corners.slice(1).map((end, rank) => points.slice(corners[rank], end + 1));
  const longLines = lines.filter((line) => getPolylineLength(line) > MAX_HOOK_LENGTH * size);
  return longLines.length > 0 ? longLines : [points];
}

/** Returns each stroke as the lines between its corners, without hooks and other short pieces. */
export function splitAtCorners(strokes: readonly Polyline[]): Polyline[][] {
  const { width, height } = getBounds(strokes.flat());
  return strokes.map((points) => splitStroke(points, Math.max(width, height)));
}

/** Returns the lines that `strokes` make when the pen is never lifted between them. */
export function splitTrajectory(strokes: readonly Polyline[]): Polyline[] {
  return splitAtCorners([strokes.flat()]).flat();
}
