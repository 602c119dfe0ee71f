import type { StrokeProfile } from "./stroke-profile.ts";

/** Dots vary far more than long strokes. At this radius, a difference in form counts half. */
const DAMPING_RADIUS = 4.8;
/** The length of a straight stroke, per unit of its radius. */
const LENGTH_PER_RADIUS = 3.4;

/** How a drawn stroke differs from a reference, wherever it lies. All 0 for a perfect copy. */
export interface FormError {
  /** In radians. */
  rotation: number;
  /** Logarithm of the size ratio: negative when the drawn stroke is smaller. */
  size: number;
  /** From 0 to about 1. */
  shape: number;
  /** The length that the stroke's size does not explain, as a fraction. High for a zigzag. */
  detour: number;
}

/** A heavy-tailed penalty, so that one unusual feature cannot outweigh all the others. */
export function getPenalty(deviation: number, scale: number): number {
  const ratio = deviation / scale;
  return Math.log(1 + ratio * ratio);
}

export function getDamping(drawn: StrokeProfile, reference: StrokeProfile): number {
  const meanRadius = (drawn.radius + reference.radius) / 2;
  return meanRadius / (meanRadius + DAMPING_RADIUS);
}

export function compareSizes(drawnRadius: number, referenceRadius: number): number {
  return Math.log((drawnRadius + DAMPING_RADIUS) / (referenceRadius + DAMPING_RADIUS));
}

/** `shape` is what remains after the best translation, rotation and scaling. */
export function compareForms(drawn: StrokeProfile, reference: StrokeProfile): FormError {
  const damping = getDamping(drawn, reference);
  const { angle, residual } = fitProcrustes(drawn, reference);
  const excessLength = drawn.length - (reference.length * drawn.radius) / reference.radius;
  return {
    rotation: Math.abs(angle) * damping,
    size: compareSizes(drawn.radius, reference.radius),
    shape: residual * damping,
    detour: Math.max(0, excessLength) / (LENGTH_PER_RADIUS * (drawn.radius + DAMPING_RADIUS)),
  };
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
