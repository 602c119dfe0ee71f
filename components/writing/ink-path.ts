import type { Point, Polyline } from "@sumizora/core";

function formatPoint({ x, y }: Point): string {
  "worklet";
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns SVG path data for a smooth curve along `points`. A single point becomes a dot. */
export function createInkPath(points: Polyline): string {
  "worklet";
  const [start] = points;
  if (!start) return "";
  let path = `M${formatPoint(start)}`;
  let previous = start;
  for (const point of points) {
    const midpoint = { x: (previous.x + point.x) / 2, y: (previous.y + point.y) / 2 };
    path += `Q${formatPoint(previous)} ${formatPoint(midpoint)}`;
    previous = point;
  }
  return `${path}L${formatPoint(previous)}`;
}
