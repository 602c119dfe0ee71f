import { loadCatalogue } from "../../src/catalogue/index.ts";
import { flattenPath, type Point, type Polyline } from "../../src/writing/index.ts";

export const catalogue = await loadCatalogue();

/** Returns an item, its stroke paths, and a perfect tracing of each. */
export function getStrokes(kanjiId: string) {
  const kanji = catalogue.itemsById.get(kanjiId)!;
  return { kanji, paths: kanji.strokes, traced: kanji.strokes.map(flattenPath) };
}

export function transformStroke(points: Polyline, { scale = 1, dx = 0, dy = 0 }): Point[] {
  return points.map(({ x, y }) => ({ x: x * scale + dx, y: y * scale + dy }));
}

export function createPolyline(...coordinates: [x: number, y: number][]): Point[] {
  return coordinates.map(([x, y]) => ({ x, y }));
}
