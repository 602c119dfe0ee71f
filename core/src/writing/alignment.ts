import { checkStroke } from "./check-stroke.ts";
import { collectAnchors } from "./drift.ts";
import { getModel } from "./model.ts";
import { STROKE_BOX_SIZE, type Point } from "./point.ts";
import { getCentroid, getVector, type Polyline } from "./polyline.ts";
import type { StrokeVerdict } from "./verdict.ts";

const TYPICAL_SCALE = 0.9;
/** The weight of TYPICAL_SCALE, in squared units: about that of one stroke 80 units long. */
const SCALE_PRIOR_WEIGHT = 3000;
const MIN_SCALE = 0.45;
const BOX_CENTER = { x: STROKE_BOX_SIZE / 2, y: STROKE_BOX_SIZE / 2 };
/** People write near the middle. Without this, a first stroke would fit anywhere. */
const CENTER_PRIOR = { model: BOX_CENTER, drawn: BOX_CENTER };
/** The prior counts as this many anchors, less one for each stroke written. */
const CENTER_PRIOR_COUNT = 4;

/** Where the learner is writing: a model point `p` appears at `p * scale + offset`. */
export interface Alignment {
  scale: number;
  offset: Point;
}

/** Fits the model to `written`, its first strokes as drawn, by regularised least squares. */
export function fitAlignment(strokes: readonly string[], written: readonly Polyline[]): Alignment {
  if (written.length === 0) return { scale: 1, offset: { x: 0, y: 0 } };

  const anchors = [
    ...Array.from({ length: CENTER_PRIOR_COUNT - written.length }, () => CENTER_PRIOR),
    ...collectAnchors(getModel(strokes), written, written.length),
  ];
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

  const scale = Math.max(MIN_SCALE, covariance / variance);
  return {
    scale,
    offset: { x: drawnCenter.x - modelCenter.x * scale, y: drawnCenter.y - modelCenter.y * scale },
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
  const verdict = checkStroke(strokes, index, toModelSpace(drawn), accepted.map(toModelSpace));
  // A frame fitted to a wrong first stroke is meaningless, so the reason comes from the canvas's.
  return index === 0 && !verdict.ok ? checkStroke(strokes, index, drawn, accepted) : verdict;
}
