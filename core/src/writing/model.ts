import type { Kanji } from "../catalogue/types.ts";
import { memoizeByIdentity } from "./memoize.ts";
import type { Point } from "./point.ts";
import {
  getAngleBetween,
  getEndpoints,
  getVector,
  resamplePolyline,
  type Polyline,
} from "./polyline.ts";
import { createStrokeProfile, type StrokeProfile } from "./stroke-profile.ts";
import { flattenPath, getPathStart } from "./svg-path.ts";

const MIN_HOOKED_STROKE_LENGTH = 20;
const MAX_HOOK_LENGTH = 18;
const MAX_HOOK_FRACTION = 0.25;
/** Turns are in radians. A downward ending is a corner (口) unless it doubles back (冖). */
const MIN_HOOK_TURN = 1;
const MIN_DOWNWARD_HOOK_TURN = 2.05;
/** The tail is sampled at this fraction of the stroke's length. */
const TAIL_STEP = 1 / 31;
/** The direction into a turn is measured over this many samples. */
const APPROACH_STEP_COUNT = 3;
/** In radians. Only the last stroke of 冫, 氵 and their like rises more steeply. */
const MAX_TICK_HEADING = -0.9;
/** Relative to the foot of the rising stroke, in multiples of its height. */
const TICK_SHAPE = [
  { x: -0.1, y: -0.35 },
  { x: 0.2, y: 0.15 },
  { x: 0.65, y: -0.65 },
];

export type KanjiShape = Pick<Kanji, "strokes" | "parts">;

export interface ModelStroke {
  points: Polyline;
  profile: StrokeProfile;
  /** The fraction of the length at which the final hook starts, or 1 without a hook. */
  hookFraction: number;
  /** The correct ways to write it: in full, without its final hook, or as a tick. */
  forms: StrokeProfile[];
}

/** A kanji's strokes. Each is analysed on first use, since one check needs only those nearby. */
export interface Model {
  starts: Point[];
  getStroke: (index: number) => ModelStroke;
}

export const getModel = memoizeByIdentity((paths: readonly string[]): Model => {
  const strokes: ModelStroke[] = [];
  return {
    starts: paths.map(getPathStart),
    getStroke: (index) => (strokes[index] ??= createModelStroke(paths[index]!)),
  };
});

function createModelStroke(path: string): ModelStroke {
  const points = flattenPath(path);
  const profile = createStrokeProfile(points);
  const hookFraction = findHookFraction(points, profile.length);
  const forms = [profile];
  if (hookFraction < 1) forms.push(createStrokeProfile(points, 0, hookFraction));
  if (profile.heading < MAX_TICK_HEADING) forms.push(createStrokeProfile(createTick(points)));
  return { points, profile, hookFraction, forms };
}

/** Many people write the rising stroke of 冫 and 氵 as a tick: down to the right, then up. */
function createTick(points: Polyline): Polyline {
  const [start, end] = getEndpoints(points);
  const height = start.y - end.y;
  return TICK_SHAPE.map(({ x, y }) => ({ x: start.x + x * height, y: start.y + y * height }));
}

function findHookFraction(points: Polyline, length: number): number {
  if (length < MIN_HOOKED_STROKE_LENGTH) return 1;

  const maxFraction = Math.min(MAX_HOOK_FRACTION, MAX_HOOK_LENGTH / length);
  const stepCount = Math.floor(maxFraction / TAIL_STEP) + APPROACH_STEP_COUNT;
  const tail = resamplePolyline(points, stepCount + 1, 1 - stepCount * TAIL_STEP);
  let sharpest = { turn: 0, fraction: 1, isDownward: false };
  for (let i = APPROACH_STEP_COUNT; i < stepCount; i++) {
    const ending = getVector(tail[i]!, tail[stepCount]!);
    const turn = getAngleBetween(getVector(tail[i - APPROACH_STEP_COUNT]!, tail[i]!), ending);
    if (turn > sharpest.turn) {
      sharpest = { turn, fraction: 1 - (stepCount - i) * TAIL_STEP, isDownward: ending.y > 1 };
    }
  }
  const minTurn = sharpest.isDownward ? MIN_DOWNWARD_HOOK_TURN : MIN_HOOK_TURN;
  return sharpest.turn > minTurn ? sharpest.fraction : 1;
}
