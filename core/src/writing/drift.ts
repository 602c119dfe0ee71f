import type { Model } from "./model.ts";
import type { Point } from "./point.ts";
import { isFinitePoint, type Polyline } from "./polyline.ts";
import { getDrawnProfile } from "./stroke-profile.ts";

/** Older strokes no longer improve the drift estimate. */
const DRIFT_STROKE_COUNT = 8;
const WEIGHT_DECAY_PER_STROKE = 0.93;
const ANCHOR_FRACTIONS = [0, 0.5, 1];
/** An anchor at this distance has a quarter of the weight of an adjacent one. */
const NEARBY_DISTANCE = 19;
/** The weight that an anchor keeps at any distance. */
const DISTANT_WEIGHT = 0.04;
/** The weight of the assumption that there is no drift. */
const PRIOR_WEIGHT = 0.6;

/** A point of the model, and where the learner wrote it. */
interface Anchor {
  model: Point;
  drawn: Point;
  weight: number;
}

/** Pairs the start, middle and end of the latest `accepted` strokes with the model's. */
export function collectAnchors(model: Model, accepted: readonly Polyline[]): Anchor[] {
  return accepted.flatMap((stroke, index) => {
    const age = accepted.length - 1 - index;
    if (age >= DRIFT_STROKE_COUNT || !stroke.some(isFinitePoint)) return [];
    const { profile } = model.getStroke(index);
    const { samples } = getDrawnProfile(stroke);
    return ANCHOR_FRACTIONS.map((fraction) => {
      const sampleIndex = Math.round(fraction * (samples.length - 1));
      return {
        model: profile.samples[sampleIndex]!,
        drawn: samples[sampleIndex]!,
        weight: WEIGHT_DECAY_PER_STROKE ** age,
      };
    });
  });
}

/** Predicts the hand's offset from the model at `position`, mostly from recent, nearby anchors. */
export function estimateDrift(anchors: readonly Anchor[], position: Point): Point {
  let x = 0;
  let y = 0;
  let totalWeight = PRIOR_WEIGHT;
  for (const { model, drawn, weight } of anchors) {
    const dx = (model.x - position.x) / NEARBY_DISTANCE;
    const dy = (model.y - position.y) / NEARBY_DISTANCE;
    const falloff = 1 + dx * dx + dy * dy;
    const localWeight = weight * (DISTANT_WEIGHT + 1 / (falloff * falloff));
    x += localWeight * (drawn.x - model.x);
    y += localWeight * (drawn.y - model.y);
    totalWeight += localWeight;
  }
  return { x: x / totalWeight, y: y / totalWeight };
}
