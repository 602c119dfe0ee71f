import { getPenalty } from "../comparison.ts";
import type { Match, Matcher } from "../judge.ts";
import { getModel, type KanjiShape } from "../model.ts";
import type { Point } from "../point.ts";
import {
  getDistance,
  getEndpoints,
  getVector,
  interpolatePoint,
  resolveVector,
  scalePoint,
  type Polyline,
} from "../polyline.ts";
import { createDrawnProfile, transformProfile, type StrokeProfile } from "../stroke-profile.ts";
import { FORM_LIMITS, matchFreeForm } from "./free-form.ts";
import { fitHand, type StrokePrediction } from "./hand.ts";

/** The new stroke is evidence of the learner's frame too, and moves it this part of the way. */
const FRAME_PULL = 0.5;
const MAX_START_DISTANCE = 28;
const MARGINS = {
  next: 3.5,
  later: 10,
  repeated: 3.6,
  reversed: 4,
  firstHalf: 4.9,
  firstHalfOfSweep: 6.7,
  lastHalf: 8.6,
  chord: 3,
};

/** Matches `points` with the model as this hand would write it, judging by the `accepted` strokes. */
export function createHandMatcher(
  kanji: KanjiShape,
  points: Polyline,
  accepted: readonly Polyline[],
): Matcher {
  const model = getModel(kanji.strokes);
  const hand = fitHand(kanji, accepted);
  const scaledPoints = points.map((point) => scalePoint(point, 1 / hand.scale));
  const drawn = createDrawnProfile(scaledPoints);

  const predictedShift = hand.predictStroke(accepted.length).centroidShift;
  const drawnShift = getVector(model.getStroke(accepted.length).profile.centroid, drawn.centroid);
  const frameShift = interpolatePoint(predictedShift, drawnShift, FRAME_PULL);
  const start = getVector(predictedShift, scaledPoints[0]!);
  return {
    alignedPoints: scaledPoints.map((point) => getVector(frameShift, point)),
    isNearby: (modelStart) => getDistance(modelStart, start) <= MAX_START_DISTANCE,
    matchReference({ strokeIndex, profile }) {
      const prediction = hand.predictStroke(strokeIndex);
      const warp = createWarp(model.getStroke(strokeIndex).profile, prediction);
      return matchPrediction(drawn, transformProfile(profile, warp), prediction.uncertainty);
    },
    margins: MARGINS,
    formLimits: FORM_LIMITS,
  };
}

/** Moves a point of `stroke` with the centroid, and stretches and turns it as the ends move apart. */
function createWarp(stroke: StrokeProfile, prediction: StrokePrediction) {
  const [start, end] = getEndpoints(stroke.samples);
  const { startShift, centroidShift, endShift } = prediction;
  return (point: Point): Point => {
    const fromStart = getDistance(start, point);
    const fromMiddle = fromStart / (fromStart + getDistance(point, end)) - 0.5;
    return {
      x: point.x + centroidShift.x + fromMiddle * (endShift.x - startShift.x),
      y: point.y + centroidShift.y + fromMiddle * (endShift.y - startShift.y),
    };
  };
}

function matchPrediction(
  drawn: StrokeProfile,
  predicted: StrokeProfile,
  uncertainty: Point,
): Match {
  /** In standard deviations. */
  const getError = (a: Point, b: Point) => ({
    x: (a.x - b.x) / uncertainty.x,
    y: (a.y - b.y) / uncertainty.y,
  });
  const centroidError = resolveVector(
    getError(drawn.centroid, predicted.centroid),
    predicted.heading,
  );
  const startError = getError(drawn.samples[0]!, predicted.samples[0]!);
  const endError = getError(drawn.samples.at(-1)!, predicted.samples.at(-1)!);
  const { form, cost } = matchFreeForm(drawn, predicted);
  const frameCost =
    2.8 * getPenalty(centroidError.across, 2) +
    1.5 * getPenalty(centroidError.along, 2) +
    2.3 * getPenalty(Math.hypot(startError.x, startError.y), 3) +
    1.5 * getPenalty(Math.hypot(endError.x, endError.y), 3) +
    (form.size < 0 ? 2 : 3.6) * getPenalty(form.size, 0.3);
  return { form, cost: cost + frameCost };
}
