import type { Point } from "./point.ts";
import { interpolatePoint } from "./polyline.ts";

const COMMAND_PATTERN = /[A-Za-z][^A-Za-z]*/g;
const NUMBER_PATTERN = /-?(?:\d+\.?\d*|\.\d+)/g;
const POINT_COUNT_BY_COMMAND: Partial<Record<string, number>> = { M: 1, S: 2, C: 3 };
const SEGMENTS_PER_CURVE = 8;

function evaluateCubic(start: Point, first: Point, second: Point, end: Point, t: number): Point {
  const u = 1 - t;
  const startWeight = u * u * u;
  const firstWeight = 3 * u * u * t;
  const secondWeight = 3 * u * t * t;
  const endWeight = t * t * t;
  return {
    x: startWeight * start.x + firstWeight * first.x + secondWeight * second.x + endWeight * end.x,
    y: startWeight * start.y + firstWeight * first.y + secondWeight * second.y + endWeight * end.y,
  };
}

/** Converts SVG path data to a polyline. Supports the commands of stroke paths: M, C and S. */
export function flattenPath(d: string): Point[] {
  const points: Point[] = [];
  let current: Point = { x: 0, y: 0 };
  let lastControl = current;

  for (const segment of d.match(COMMAND_PATTERN) ?? []) {
    const command = segment.charAt(0).toUpperCase();
    const isRelative = command !== segment.charAt(0);
    const values = segment.match(NUMBER_PATTERN) ?? [];
    const pointCount = POINT_COUNT_BY_COMMAND[command];
    if (pointCount === undefined || values.length % (2 * pointCount) !== 0) {
      throw new SyntaxError(`Unsupported segment "${segment}" in path "${d}"`);
    }

    let valueIndex = 0;
    const readPoint = (): Point => ({
      x: Number(values[valueIndex++]) + (isRelative ? current.x : 0),
      y: Number(values[valueIndex++]) + (isRelative ? current.y : 0),
    });
    while (valueIndex < values.length) {
      if (command === "M") {
        current = lastControl = readPoint();
        points.push(current);
        continue;
      }
      const firstControl =
        command === "C" ? readPoint() : interpolatePoint(lastControl, current, 2);
      lastControl = readPoint();
      const end = readPoint();
      for (let step = 1; step <= SEGMENTS_PER_CURVE; step++) {
        points.push(
          evaluateCubic(current, firstControl, lastControl, end, step / SEGMENTS_PER_CURVE),
        );
      }
      current = end;
    }
  }
  return points;
}

/** Returns the first point of the path without parsing its curves. */
export function getPathStart(d: string): Point {
  return flattenPath(d.slice(0, d.search(/[CS]|$/i)))[0]!;
}
