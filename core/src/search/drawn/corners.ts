import {
  getAngleBetween,
  getBounds,
  getDistanceToPolyline,
  getPolylineLength,
  getVector,
  type Polyline,
} from "../../writing/polyline.ts";

/** Relative to the size of the whole drawing. */
const TOLERANCE = 0.03;
const MAX_HOOK_LENGTH = 0.08;
const MIN_CORNER_RADIANS = (35 * Math.PI) / 180;

/** Returns the indexes between `first` and `last` that the Douglas-Peucker algorithm keeps. */
function findVertices(points: Polyline, first: number, last: number, tolerance: number): number[] {
  const chord = [points[first]!, points[last]!];
  let farthest = first;
  let maxDistance = tolerance;
  for (let index = first + 1; index < last; index++) {
    const distance = getDistanceToPolyline(points[index]!, chord);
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
