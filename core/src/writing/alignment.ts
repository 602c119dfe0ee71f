import { checkStroke } from "./check-stroke.ts";
import { collectAnchors } from "./drift.ts";
import { getModelStrokes } from "./model-stroke.ts";
import { STROKE_BOX_SIZE, type Point } from "./point.ts";
import { getCentroid, getVector, type Polyline } from "./polyline.ts";
import type { StrokeVerdict } from "./verdict.ts";

const TYPICAL_SCALE = 0.9;
/** The weight of TYPICAL_SCALE, in squared units: about that of one stroke 35 units long. */
const SCALE_PRIOR_WEIGHT = 500;
const MIN_SCALE = 0.45;
const MAX_SCALE = 1.2;
/** How far the drawing's box may extend beyond the canvas. */
const MAX_OVERHANG = 14;

/** Where the learner is writing: a model point `p` appears at `p * scale + offset`. */
export interface Alignment {
  scale: number;
  offset: Point;
}

/** Fits the model to `written`, its first strokes as drawn, by regularised least squares. */
export function fitAlignment(strokes: readonly string[], written: readonly Polyline[]): Alignment {
  const anchors = collectAnchors(getModelStrokes(strokes), written, written.length);
  if (anchors.length === 0) return { scale: 1, offset: { x: 0, y: 0 } };

  const modelCenter = getCentroid(anchors.map(({ model }) => model));
  const drawnCenter = getCentroid(anchors.map(({ drawn }) => drawn));
  let covariance = SCALE_PRIOR_WEIGHT * TYPICAL_SCALE;
  let variance = SCALE_PRIOR_WEIGHT;
  for (const anchor of anchors) {
    const model = getVector(modelCenter, anchor.model);
    const drawn = getVector(drawnCenter, anchor.drawn);
    covariance += model.x * drawn.x + model.y * drawn.y;
    variance += model.x * model.x + model.y * model.y;
  }

  const scale = clamp(covariance / variance, MIN_SCALE, MAX_SCALE);
  const maxOffset = STROKE_BOX_SIZE * (1 - scale) + MAX_OVERHANG;
  return {
    scale,
    offset: {
      x: clamp(drawnCenter.x - modelCenter.x * scale, -MAX_OVERHANG, maxOffset),
      y: clamp(drawnCenter.y - modelCenter.y * scale, -MAX_OVERHANG, maxOffset),
    },
  };
}

/** Like `checkStroke`, for a kanji written without a guide at the learner's own size and position. */
export function checkUnguidedStroke(
  strokes: readonly string[],
  index: number,
  drawn: Polyline,
  accepted: readonly Polyline[],
): StrokeVerdict {
  // The first stroke is the only evidence of its own size and position.
  const { scale, offset } = fitAlignment(strokes, index === 0 ? [drawn] : accepted);
  const toModelSpace = (stroke: Polyline) =>
    stroke.map(({ x, y }) => ({ x: (x - offset.x) / scale, y: (y - offset.y) / scale }));
  return checkStroke(strokes, index, toModelSpace(drawn), accepted.map(toModelSpace));
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
