import { loadCatalogue } from "../../src/catalogue/index.ts";
import {
  createExercise,
  flattenPath,
  getBounds,
  reduceExercise,
  STROKE_BOX_SIZE,
  type Point,
  type Polyline,
} from "../../src/writing/index.ts";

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

/** Resizes a whole drawing. `left` and `top` run from 0 to 1, between the edges of the canvas. */
export function placeStrokes(strokes: Polyline[], { scale = 1, left = 0.5, top = 0.5 }) {
  const { center, width, height } = getBounds(strokes.flat());
  const dx = left * (STROKE_BOX_SIZE - scale * width) - scale * (center.x - width / 2);
  const dy = top * (STROKE_BOX_SIZE - scale * height) - scale * (center.y - height / 2);
  return strokes.map((stroke) => transformStroke(stroke, { scale, dx, dy }));
}

export function writeStrokes(kanjiId: string, strokes: Polyline[], { hasGuide = false } = {}) {
  return strokes.reduce(
    (exercise, points) => reduceExercise(exercise, { type: "draw", points, isMultiTouch: false }),
    createExercise({ kanji: getStrokes(kanjiId).kanji, hasGuide }),
  );
}
