import { compareForms, getPenalty } from "./comparison.ts";
import { collectAnchors, estimateDrift } from "./drift.ts";
import { judgeStroke, type Match } from "./judge.ts";
import { getModel } from "./model.ts";
import type { Point } from "./point.ts";
import { getDistance, getVector, resolveVector, type Polyline } from "./polyline.ts";
import { createDrawnProfile, type StrokeProfile } from "./stroke-profile.ts";
import type { StrokeVerdict } from "./verdict.ts";

const MAX_START_DISTANCE = 24;
const FORM_LIMITS = { detour: 0.3, shape: 0.25, minSize: -0.75, maxSize: 0.65, rotation: 0.5 };
/** Skipping one stroke is the likeliest mistake, so it needs the least evidence. */
const MARGINS = {
  next: 2.1,
  later: 6.5,
  repeated: 5.3,
  reversed: 4,
  firstHalf: 7.4,
  firstHalfOfSweep: 10,
  lastHalf: 10,
  chord: 4.1,
};

/**
 * Checks `drawn`, traced over the guide, against `strokes[index]`. `accepted` holds the learner's
 * earlier strokes, from which the hand's drift is estimated. Points are in the stroke box.
 */
export function checkStroke(
  strokes: readonly string[],
  index: number,
  drawn: Polyline,
  accepted: readonly Polyline[],
): StrokeVerdict {
  const model = getModel(strokes);
  return judgeStroke(model, index, drawn, (points) => {
    const drawnProfile = createDrawnProfile(points);
    const anchors = collectAnchors(model, accepted.slice(0, index));
    return {
      // Drift does not relax the tolerance.
      alignedPoints: points,
      isNearby: (modelStart) => getDistance(modelStart, points[0]!) <= MAX_START_DISTANCE,
      matchReference: ({ profile }) =>
        matchTracing(drawnProfile, profile, estimateDrift(anchors, profile.centroid)),
      margins: MARGINS,
      formLimits: FORM_LIMITS,
    };
  });
}

function matchTracing(drawn: StrokeProfile, reference: StrokeProfile, drift: Point): Match {
  const displacement = getVector(reference.centroid, drawn.centroid);
  const offset = resolveVector(getVector(drift, displacement), reference.heading);
  const form = compareForms(drawn, reference);
  // Weights and scales are fitted to handwriting: see docs/writing.md.
  const cost =
    5.5 * getPenalty(offset.across, 4.6) +
    2.0 * getPenalty(offset.along, 3.2) +
    5.2 * getPenalty(form.rotation, 0.38) +
    5.0 * getPenalty(form.size, 0.3) +
    4.5 * getPenalty(form.shape, 0.074) +
    13 * getPenalty(form.detour, 0.26);
  return { form, cost };
}
