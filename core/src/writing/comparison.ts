import type { Point } from "./point.ts";
import type { StrokeProfile } from "./stroke-profile.ts";

/** Dots vary far more than long strokes. At this radius, a difference in form counts half. */
const DAMPING_RADIUS = 4.8;
/** The length of a straight stroke, per unit of its radius. */
const LENGTH_PER_RADIUS = 3.4;

/** How a drawn stroke differs from a reference. Every field is 0 for a perfect copy. */
export interface Comparison {
  /** In radians. */
  rotation: number;
  /** Logarithm of the size ratio: negative when the drawn stroke is smaller. */
  size: number;
  /** What remains after the best translation, rotation and scaling, from 0 to 1. */
  shape: number;
  /** The length that the stroke's size does not explain, as a fraction. High for a zigzag. */
  detour: number;
  /** The fields above and the position, as one negative log-likelihood. */
  cost: number;
}

/** A heavy-tailed penalty, so that one unusual feature cannot outweigh all the others. */
function getPenalty(deviation: number, scale: number): number {
  const ratio = deviation / scale;
  return Math.log(1 + ratio * ratio);
}

/** Compares `drawn` with `reference` displaced by `drift`. */
export function compareProfiles(
  drawn: StrokeProfile,
  reference: StrokeProfile,
  drift: Point,
): Comparison {
  const offsetX = drawn.centroid.x - reference.centroid.x - drift.x;
  const offsetY = drawn.centroid.y - reference.centroid.y - drift.y;
  const cos = Math.cos(reference.heading);
  const sin = Math.sin(reference.heading);
  const offsetAlong = offsetX * cos + offsetY * sin;
  const offsetAcross = offsetY * cos - offsetX * sin;

  const meanRadius = (drawn.radius + reference.radius) / 2;
  const damping = meanRadius / (meanRadius + DAMPING_RADIUS);
  const fit = fitProcrustes(drawn, reference);
  const rotation = Math.abs(fit.angle) * damping;
  const shape = fit.residual * damping;
  const size = Math.log((drawn.radius + DAMPING_RADIUS) / (reference.radius + DAMPING_RADIUS));
  const excessLength = drawn.length - (reference.length * drawn.radius) / reference.radius;
  const detour = Math.max(0, excessLength) / (LENGTH_PER_RADIUS * (drawn.radius + DAMPING_RADIUS));

  // Weights and scales are fitted to handwriting: see docs/writing.md.
  const cost =
    5.5 * getPenalty(offsetAcross, 4.6) +
    2.0 * getPenalty(offsetAlong, 3.2) +
    5.2 * getPenalty(rotation, 0.38) +
    5.0 * getPenalty(size, 0.3) +
    4.5 * getPenalty(shape, 0.074) +
    13 * getPenalty(detour, 0.26);
  return { rotation, size, shape, detour, cost };
}

/** Returns the rotation that best maps `reference` onto `drawn`, and the error that is left. */
function fitProcrustes(drawn: StrokeProfile, reference: StrokeProfile) {
  let dotSum = 0;
  let crossSum = 0;
  for (let i = 0; i < drawn.samples.length; i++) {
    const referenceX = reference.samples[i]!.x - reference.centroid.x;
    const referenceY = reference.samples[i]!.y - reference.centroid.y;
    const drawnX = drawn.samples[i]!.x - drawn.centroid.x;
    const drawnY = drawn.samples[i]!.y - drawn.centroid.y;
    dotSum += referenceX * drawnX + referenceY * drawnY;
    crossSum += referenceX * drawnY - referenceY * drawnX;
  }
  const norm = drawn.samples.length * drawn.radius * reference.radius;
  const correlation = norm > 0 ? Math.min(1, Math.hypot(dotSum, crossSum) / norm) : 0;
  return {
    angle: Math.atan2(crossSum, dotSum),
    residual: Math.sqrt(1 - correlation * correlation),
  };
}
