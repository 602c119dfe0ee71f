import { getEndpoints, getVector, type Polyline } from "../../writing/polyline.ts";
import {
  measureFrame,
  normalizeStroke,
  sampleStroke,
  type Frame,
  type StrokeSketch,
} from "./sketch.ts";

/** A stroke as drawn and, if it may have been drawn backwards, in reverse. */
export type DrawnStroke = readonly StrokeSketch[];

export interface Drawing {
  strokes: DrawnStroke[];
  frame: Frame;
}

/** Removes the drawing's position and size. Returns undefined if it has no extent. */
export function normalizeDrawing(strokes: readonly Polyline[]): Drawing | undefined {
  const sampled = strokes.filter((points) => points.length > 0).map(sampleStroke);
  const frame = measureFrame(sampled.flat());
  if (!(frame.spreadX > 0)) return undefined;

  return {
    frame,
    strokes: sampled.map((samples) => {
      const chord = getVector(...getEndpoints(samples));
      const isDownOrRight = chord.x + chord.y > 0;
      const directions = isDownOrRight ? [samples] : [samples, [...samples].reverse()];
      return directions.map((points) => normalizeStroke(points, frame));
    }),
  };
}
