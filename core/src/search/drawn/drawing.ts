import {
  getEndpoints,
  getPolylineLength,
  getVector,
  type Polyline,
} from "../../writing/polyline.ts";
import { measureFrame, sketchStroke, type Frame, type StrokeSketch } from "./sketch.ts";

export interface InputStroke {
  points: Polyline;
  /** A template's stroke that is farther than this, at most 1, is not a match for it. */
  maxDistance: number;
}

export interface DrawnStroke extends Pick<InputStroke, "maxDistance"> {
  /** As drawn and, if it may have been drawn backwards, in reverse. */
  sketches: readonly StrokeSketch[];
}

export interface Drawing {
  /** Longest first, relative to `frame` and in units of its spread. */
  strokes: DrawnStroke[];
  frame: Frame;
}

/** Removes the drawing's position, size and stroke order. Returns undefined if it has no extent. */
export function normalizeDrawing(inputStrokes: readonly InputStroke[]): Drawing | undefined {
  const sketched = inputStrokes
    .map(({ points, maxDistance }) => ({ sketch: sketchStroke(points), maxDistance }))
    .sort((a, b) => getPolylineLength(b.sketch) - getPolylineLength(a.sketch));
  const frame = measureFrame(sketched.flatMap(({ sketch }) => sketch));
  if (!(frame.spreadX > 0)) return undefined;
  const strokes = sketched.map(({ sketch, maxDistance }) => ({
    sketches: normalizeSketch(sketch, frame),
    maxDistance,
  }));
  return { frame, strokes };
}

function normalizeSketch(sketch: StrokeSketch, frame: Frame): StrokeSketch[] {
  const points = sketch.map(({ x, y }) => ({
    x: (x - frame.centerX) / frame.spreadX,
    y: (y - frame.centerY) / frame.spreadY,
  }));
  const chord = getVector(...getEndpoints(sketch));
  const isDownOrRight = chord.x + chord.y > 0;
  return isDownOrRight ? [points] : [points, [...points].reverse()];
}
