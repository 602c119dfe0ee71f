import { STROKE_BOX_SIZE, type Point } from "@sumizora/core";

/** Distances are in units of the stroke box. */
const MIN_POINT_SPACING = 0.4;
/** A pointer that stays this close to where it landed is a tap or a resting palm. */
const RESTING_RADIUS = 2;
/** Later points of a stroke are ignored. */
const MAX_POINT_COUNT = 1000;

/** The path of one finger, stylus or mouse since it landed. */
export interface PointerTrace {
  pointerId: number;
  points: Point[];
  hasMoved: boolean;
  /** Another pointer moved while this one was drawing. */
  isMultiTouch: boolean;
}

function clampToBox({ x, y }: Point): Point {
  "worklet";
  return {
    x: Math.min(STROKE_BOX_SIZE, Math.max(0, x)),
    y: Math.min(STROKE_BOX_SIZE, Math.max(0, y)),
  };
}

function isOnEdge({ x, y }: Point): boolean {
  "worklet";
  return x === 0 || y === 0 || x === STROKE_BOX_SIZE || y === STROKE_BOX_SIZE;
}

function isWithin(radius: number, a: Point, b: Point): boolean {
  "worklet";
  return Math.hypot(a.x - b.x, a.y - b.y) < radius;
}

export function addTrace(traces: PointerTrace[], pointerId: number, point: Point): PointerTrace[] {
  "worklet";
  const trace = { pointerId, points: [clampToBox(point)], hasMoved: false, isMultiTouch: false };
  return [...traces.filter((other) => other.pointerId !== pointerId), trace];
}

/** Adds `position` to its pointer's trace. The first pointer to move becomes `traces[0]`, the ink. */
export function extendTrace(
  traces: PointerTrace[],
  pointerId: number,
  position: Point,
): PointerTrace[] {
  "worklet";
  const trace = traces.find((candidate) => candidate.pointerId === pointerId);
  if (!trace || trace.points.length >= MAX_POINT_COUNT) return traces;

  const point = clampToBox(position);
  const previous = trace.points[trace.points.length - 1]!;
  // Outside the canvas, the ink waits at the edge until the pointer returns or lifts.
  if (isOnEdge(previous) && isOnEdge(point)) return traces;
  if (isWithin(MIN_POINT_SPACING, previous, point)) return traces;

  const hasMoved = trace.hasMoved || !isWithin(RESTING_RADIUS, trace.points[0]!, point);
  const extended = { ...trace, points: [...trace.points, point], hasMoved };
  const [ink = trace, ...others] = traces;
  if (trace === ink) return [extended, ...others];

  const remaining = others.filter((other) => other !== trace);
  if (hasMoved && !ink.hasMoved) return [extended, ink, ...remaining];
  return [{ ...ink, isMultiTouch: ink.isMultiTouch || hasMoved }, extended, ...remaining];
}
