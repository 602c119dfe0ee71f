import { compareForms, compareSizes, getPenalty } from "../comparison.ts";
import type { Matcher } from "../judge.ts";
import { isLongStroke } from "../mistakes.ts";
import type { Model } from "../model.ts";
import { BOX_CENTER } from "../point.ts";
import {
  getDistance,
  getPolylineLength,
  getVector,
  interpolatePoint,
  scalePoint,
  type Polyline,
} from "../polyline.ts";
import { createDrawnProfile, createStrokeProfile, type StrokeProfile } from "../stroke-profile.ts";
import { FORM_LIMITS, matchFreeForm } from "./free-form.ts";
import { TYPICAL_SCALE } from "./hand.ts";

const MIN_SCALE = 0.5;
const MAX_SCALE = 1.15;
/** A stroke that starts this near to the model's start probably belongs to a full-size kanji. */
const FULL_SIZE_START_DISTANCE = 6;
const MIN_FULL_SIZE_SCALE = 0.6;
/** A long stroke that falls short even at the least scale is unfinished. */
const LONG_STROKE_LIMITS = { ...FORM_LIMITS, minSize: -0.1 };
const MAX_START_DISTANCE = 45;
/** Every reference has it, so that none counts as a close copy on its form alone. */
const UNKNOWN_POSITION_COST = 2;
const MARGINS = { next: 2.2, later: 7, reversed: 4, chord: 4 };

/** A kanji whose centre is this far from the canvas's costs 1. */
const CENTER_DEVIATION = 9.5;
/** Less than the cost of a plainly different form, which position therefore never overrules. */
const MAX_POSITION_EVIDENCE = 8;
/** A copy may be rougher if it fits the first stroke several times better than the second. */
const MAX_COPY_ERROR = 0.003;
const MAX_DISTINCT_COPY_ERROR = 0.015;
const MIN_COPY_ERROR_RATIO = 6;

/**
 * A first stroke has nothing to be placed against: it may lie anywhere, and it sets its own scale.
 * Its position only tells it from its own first half, and from a similar second stroke, as in 氵.
 */
export function createFirstStrokeMatcher(model: Model, points: Polyline): Matcher {
  const expected = model.getStroke(0).profile;
  const onCanvas = createDrawnProfile(points);
  const isCopy = isCopyOfFirstStroke(model, points);
  const isFullSize =
    !isCopy && getDistance(model.starts[0]!, points[0]!) < FULL_SIZE_START_DISTANCE;
  const minScale = isFullSize ? MIN_FULL_SIZE_SCALE : MIN_SCALE;
  const scale = Math.min(MAX_SCALE, Math.max(minScale, onCanvas.length / expected.length));
  const scaledPoints = points.map((point) => scalePoint(point, 1 / scale));
  const scaled = createDrawnProfile(scaledPoints);
  const shift = getVector(expected.centroid, scaled.centroid);
  const canBeSecond = model.starts.length > 1 && !isCopy;
  return {
    alignedPoints: scaledPoints.map((point) => getVector(shift, point)),
    isNearby: (modelStart) => getDistance(modelStart, points[0]!) <= MAX_START_DISTANCE,
    matchReference({ profile }) {
      const { form, cost } = matchFreeForm(scaled, profile);
      const sizeError = compareSizes(onCanvas.radius, TYPICAL_SCALE * profile.radius);
      return { form, cost: cost + 3 * getPenalty(sizeError, 0.25) + UNKNOWN_POSITION_COST };
    },
    margins: {
      ...MARGINS,
      next: canBeSecond ? MARGINS.next - getPositionEvidence(model, onCanvas) : undefined,
    },
    formLimits: isLongStroke(expected) ? LONG_STROKE_LIMITS : FORM_LIMITS,
  };
}

/** Such a stroke is known by its form, and its position is no evidence against it. */
function isCopyOfFirstStroke(model: Model, points: Polyline): boolean {
  const [firstError = 0, secondError = 0] = model.starts.slice(0, 2).map((_, strokeIndex) => {
    const { profile } = model.getStroke(strokeIndex);
    const scale = profile.length / getPolylineLength(points);
    const drawn = createStrokeProfile(points.map((point) => scalePoint(point, scale)));
    const { rotation, shape } = compareForms(drawn, profile);
    return Math.hypot(rotation, shape);
  });
  const isDistinct = firstError * MIN_COPY_ERROR_RATIO < secondError;
  return firstError < (isDistinct ? MAX_DISTINCT_COPY_ERROR : MAX_COPY_ERROR);
}

/** Positive if the kanji would be more central with `drawn` as its second stroke than its first. */
function getPositionEvidence(model: Model, drawn: StrokeProfile): number {
  function getCost(strokeIndex: number): number {
    const { centroid } = model.getStroke(strokeIndex).profile;
    const usualCentroid = interpolatePoint(BOX_CENTER, centroid, TYPICAL_SCALE);
    return (getDistance(drawn.centroid, usualCentroid) / CENTER_DEVIATION) ** 2;
  }
  return Math.min(MAX_POSITION_EVIDENCE, getCost(0) - getCost(1));
}
