import type { FormError } from "./comparison.ts";
import { listMistakes, REASONS_BY_MISTAKE, type MistakeKind, type Reference } from "./mistakes.ts";
import type { Model } from "./model.ts";
import { STROKE_BOX_SIZE, type Point } from "./point.ts";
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
import type { MissReason, StrokeVerdict } from "./verdict.ts";

const DISTANCE_SAMPLE_COUNT = 32;
const MAX_MEAN_DISTANCE = 0.15 * STROKE_BOX_SIZE;
const MAX_DIRECTION_ANGLE = Math.PI / 2;

/** A mistake that fits worse than this is not named in the verdict. */
const MAX_RECOGNIZABLE_COST = 22;
/** A margin never exceeds this multiple of the mistake's cost, so that a close copy of it wins. */
const MAX_MARGIN_PER_COST = 5;

/** Sizes are diagonals of the bounding box. The smallest dot in the dataset is over 4 units. */
const MIN_STROKE_SIZE = 1.5;
const MIN_MISS_SIZE = 4;

export interface Match {
  form: FormError;
  /** The form and the position, as one negative log-likelihood. */
  cost: number;
}

/** Compares one drawn stroke with the model. Tracing and free writing each have their own. */
export interface Matcher {
  /** The drawn stroke in the model's frame, where the fixed tolerance applies. */
  alignedPoints: Polyline;
  /** Tells whether the learner could have meant the model stroke that starts there. */
  isNearby: (modelStart: Point) => boolean;
  matchReference: (reference: Reference) => Match;
  /**
   * How far a mistake's cost must be below the expected stroke's before the stroke is refused.
   * A mistake without a margin is not considered.
   */
  margins: Partial<Record<MistakeKind, number>>;
  formLimits: Omit<FormError, "size"> & { minSize: number; maxSize: number };
}

/** Accepts `drawn` as stroke `index` if it is within the limits and no mistake explains it better. */
export function judgeStroke(
  model: Model,
  index: number,
  drawn: Polyline,
  createMatcher: (points: Polyline) => Matcher,
): StrokeVerdict {
  if (model.starts[index] === undefined) {
    throw new RangeError(`index ${index} is out of range for ${model.starts.length} strokes`);
  }
  const points = drawn.filter(isFinitePoint);
  const { width, height } = getBounds(points);
  const size = points.length === 0 ? 0 : Math.hypot(width, height);
  if (size < MIN_STROKE_SIZE) return { ok: false, reason: "tap" };

  const reason = findMissReason(model, index, createMatcher(points));
  if (reason === undefined) return { ok: true };
  return { ok: false, reason: size < MIN_MISS_SIZE ? "tap" : reason };
}

function findMissReason(model: Model, index: number, matcher: Matcher): MissReason | undefined {
  const expected = model.getStroke(index);
  const match = expected.forms
    .map((profile) => matcher.matchReference({ strokeIndex: index, profile }))
    .reduce((a, b) => (a.cost <= b.cost ? a : b));

  let mistakeReason: MissReason | undefined;
  let lowestCost = match.cost;
  for (const mistake of listMistakes(model, index, matcher.isNearby)) {
    const margin = matcher.margins[mistake.kind];
    if (margin === undefined) continue;
    const { cost } = matcher.matchReference(mistake);
    const totalCost = cost + Math.min(margin, MAX_MARGIN_PER_COST * cost);
    if (totalCost >= lowestCost) continue;
    mistakeReason = REASONS_BY_MISTAKE[mistake.kind];
    lowestCost = totalCost;
  }

  if (mistakeReason && lowestCost < MAX_RECOGNIZABLE_COST) return mistakeReason;
  const isInPosition = !mistakeReason && isWithinTolerance(matcher.alignedPoints, expected.points);
  return findFormFault(match.form, matcher) ?? (isInPosition ? undefined : "wrongPosition");
}

function findFormFault(form: FormError, { formLimits }: Matcher): MissReason | undefined {
  if (form.detour > formLimits.detour || form.shape > formLimits.shape) return "wrongShape";
  if (form.rotation > formLimits.rotation) return "wrongPosition";
  if (form.size < formLimits.minSize) return "tooShort";
  if (form.size > formLimits.maxSize) return "tooLong";
  return undefined;
}

/** The fixed limits on mean distance and start-to-end direction. */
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
