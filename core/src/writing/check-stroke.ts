import { compareProfiles, type Comparison } from "./comparison.ts";
import { collectAnchors, estimateDrift } from "./drift.ts";
import { listMistakes } from "./mistakes.ts";
import { getModel, type Model } from "./model.ts";
import { STROKE_BOX_SIZE } from "./point.ts";
import {
  getAngleBetween,
  getBounds,
  getDistance,
  getEndpoints,
  getVector,
  isFinitePoint,
  resamplePolyline,
  type Polyline,
} from "./polyline.ts";
import { createDrawnProfile, type StrokeProfile } from "./stroke-profile.ts";
import type { MissReason, StrokeVerdict } from "./verdict.ts";

const DISTANCE_SAMPLE_COUNT = 32;
const MAX_MEAN_DISTANCE = 0.15 * STROKE_BOX_SIZE;
const MAX_DIRECTION_ANGLE = Math.PI / 2;

const FORM_LIMITS = { detour: 0.3, shape: 0.25, minSize: -0.75, maxSize: 0.65, rotation: 0.5 };
/** A mistake that fits worse than this is not named in the verdict. */
const MAX_RECOGNIZABLE_COST = 22;
/** A margin never exceeds this multiple of the mistake's cost, so that a close copy of it wins. */
const MAX_MARGIN_PER_COST = 5;

/** Sizes are diagonals of the bounding box. The smallest dot in the dataset is over 4 units. */
const MIN_STROKE_SIZE = 1.5;
const MIN_MISS_SIZE = 4;

/**
 * Checks `drawn` against `strokes[index]`. `accepted` holds the learner's earlier strokes, from
 * which the hand's drift is estimated. Points are in the stroke box.
 */
export function checkStroke(
  strokes: readonly string[],
  index: number,
  drawn: Polyline,
  accepted: readonly Polyline[],
): StrokeVerdict {
  if (strokes[index] === undefined) {
    throw new RangeError(`index ${index} is out of range for ${strokes.length} strokes`);
  }
  const points = drawn.filter(isFinitePoint);
  const { width, height } = getBounds(points);
  const size = points.length === 0 ? 0 : Math.hypot(width, height);
  if (size < MIN_STROKE_SIZE) return { ok: false, reason: "tap" };

  const reason = findMissReason(getModel(strokes), index, points, accepted);
  if (reason === undefined) return { ok: true };
  return { ok: false, reason: size < MIN_MISS_SIZE ? "tap" : reason };
}

/** Fills the model's caches, so that the first verdict is as quick as the later ones. */
export function warmUpStrokeCheck(strokes: readonly string[]): void {
  checkStroke(strokes, 0, getModel(strokes).getStroke(0).points, []);
}

function findMissReason(
  model: Model,
  index: number,
  drawn: Polyline,
  accepted: readonly Polyline[],
): MissReason | undefined {
  const expected = model.getStroke(index);
  const drawnProfile = createDrawnProfile(drawn);
  const anchors = collectAnchors(model, accepted.slice(0, index));
  const compareWith = (reference: StrokeProfile) =>
    compareProfiles(drawnProfile, reference, estimateDrift(anchors, reference.centroid));

  const comparison = expected.forms.map(compareWith).reduce((a, b) => (a.cost <= b.cost ? a : b));
  let mistakeReason: MissReason | undefined;
  let lowestCost = comparison.cost;
  for (const { reason, profile, margin } of listMistakes(model, index, drawn[0]!)) {
    const { cost } = compareWith(profile);
    const totalCost = cost + Math.min(margin, MAX_MARGIN_PER_COST * cost);
    if (totalCost >= lowestCost) continue;
    mistakeReason = reason;
    lowestCost = totalCost;
  }

  if (mistakeReason && lowestCost < MAX_RECOGNIZABLE_COST) return mistakeReason;
  const isInPosition = !mistakeReason && isWithinTolerance(drawn, expected.points);
  return findFormFault(comparison) ?? (isInPosition ? undefined : "wrongPosition");
}

function findFormFault({ detour, shape, size, rotation }: Comparison): MissReason | undefined {
  if (detour > FORM_LIMITS.detour || shape > FORM_LIMITS.shape) return "wrongShape";
  if (rotation > FORM_LIMITS.rotation) return "wrongPosition";
  if (size < FORM_LIMITS.minSize) return "tooShort";
  if (size > FORM_LIMITS.maxSize) return "tooLong";
  return undefined;
}

/** The fixed limits on mean distance and start-to-end direction, which drift does not relax. */
function isWithinTolerance(drawn: Polyline, expected: Polyline): boolean {
  const expectedSamples = resamplePolyline(expected, DISTANCE_SAMPLE_COUNT);
  const distanceSum = resamplePolyline(drawn, DISTANCE_SAMPLE_COUNT).reduce(
    (sum, sample, i) => sum + getDistance(sample, expectedSamples[i]!),
    0,
  );
  const angle = getAngleBetween(
    getVector(...getEndpoints(drawn)),
    getVector(...getEndpoints(expected)),
  );
  return distanceSum / DISTANCE_SAMPLE_COUNT <= MAX_MEAN_DISTANCE && angle < MAX_DIRECTION_ANGLE;
}
