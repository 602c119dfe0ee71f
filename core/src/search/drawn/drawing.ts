import {
  getEndpoints,
  getPolylineLength,
  getVector,
  type Polyline,
} from "../../writing/polyline.ts";
import { measureFrame, sketchStroke, type Frame, type StrokeSketch } from "./sketch.ts";

/** A stroke as drawn and, if it may have been drawn backwards, in reverse. */
export type DrawnStroke = readonly StrokeSketch[];

export interface Drawing {
  /** Longest first, relative to `frame` and in units of its spread. */
  strokes: DrawnStroke[];
  frame: Frame;
}

/** Removes the drawing's position, size and stroke order. Returns undefined if it has no extent. */
export function normalizeDrawing(strokes: readonly Polyline[]): Drawing | undefined {
  const sketches = strokes
    .map(sketchStroke)
    .sort((a, b) => getPolylineLength(b) - getPolylineLength(a));
  const frame = measureFrame(sketches.flat());
  if (!(frame.spreadX > 0)) return undefined;
  return { frame, strokes: sketches.map((sketch) => normalizeStroke(sketch, frame)) };
}

function normalizeStroke(sketch: StrokeSketch, frame: Frame): DrawnStroke {
  const points = sketch.map(({ x, y }) => ({
    x: (x - frame.centerX) / frame.spreadX,
    y: (y - frame.centerY) / frame.spreadY,
  }));
  const chord = getVector(...getEndpoints(sketch));
  const isDownOrRight = chord.x + chord.y > 0;
  return isDownOrRight ? [points] : [points, [...points].reverse()];
}
