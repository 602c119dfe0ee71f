import { memoizeByIdentity } from "./memoize.ts";
import type { Model, ModelStroke } from "./model.ts";
import type { Point } from "./point.ts";
import { getEndpoints, getSinuosity, resamplePolyline } from "./polyline.ts";
import { createStrokeProfile, type StrokeProfile } from "./stroke-profile.ts";
import type { MissReason } from "./verdict.ts";

/** On a shorter stroke, half the length or a rounded-off corner is ordinary handwriting. */
const MIN_LONG_STROKE_LENGTH = 29.9; // 30, less what flattening a curve loses.
const MIN_CORNER_SINUOSITY = 1.15;
const MIN_SWEEP_HEADING = 0.58 * Math.PI;
const BODY_SAMPLE_COUNT = 32;

export const REASONS_BY_MISTAKE = {
  next: "later",
  later: "later",
  repeated: "repeated",
  reversed: "reversed",
  firstHalf: "tooShort",
  /** A leftward sweep tapers to nothing, and many writers lift early. */
  firstHalfOfSweep: "tooShort",
  lastHalf: "tooShort",
  chord: "straightened",
} satisfies Record<string, MissReason>;

export type MistakeKind = keyof typeof REASONS_BY_MISTAKE;

/** A form or a distortion of the model stroke at `strokeIndex`. */
export interface Reference {
  strokeIndex: number;
  profile: StrokeProfile;
}

/** Something that a learner may draw in place of the expected stroke. */
interface Mistake extends Reference {
  kind: MistakeKind;
}

type Distortion = Omit<Mistake, "strokeIndex">;

const getDistortions = memoizeByIdentity(listDistortions);

export function isLongStroke(profile: StrokeProfile): boolean {
  return profile.length >= MIN_LONG_STROKE_LENGTH;
}

/** Other strokes are listed only if `isNearby` holds for where they start. */
export function listMistakes(
  model: Model,
  expectedIndex: number,
  isNearby: (modelStart: Point) => boolean,
): Mistake[] {
  return model.starts.flatMap((start, strokeIndex) => {
    if (strokeIndex === expectedIndex) {
      const distortions = getDistortions(model.getStroke(strokeIndex));
      return distortions.map(({ kind, profile }) => ({ kind, strokeIndex, profile }));
    }
    if (!isNearby(start)) return [];
    const kind = getOrderMistake(strokeIndex - expectedIndex);
    return model.getStroke(strokeIndex).forms.map((profile) => ({ kind, strokeIndex, profile }));
  });
}

function getOrderMistake(skippedCount: number): MistakeKind {
  if (skippedCount < 0) return "repeated";
  return skippedCount === 1 ? "next" : "later";
}

function listDistortions({ points, profile, hookFraction }: ModelStroke): Distortion[] {
  const distortions: Distortion[] = [
    { kind: "reversed", profile: createStrokeProfile([...points].reverse()) },
  ];
  if (!isLongStroke(profile)) return distortions;

  const firstHalfKind = profile.heading > MIN_SWEEP_HEADING ? "firstHalfOfSweep" : "firstHalf";
  distortions.push(
    { kind: firstHalfKind, profile: createStrokeProfile(points, 0, 0.5) },
    { kind: "lastHalf", profile: createStrokeProfile(points, 0.5, 1) },
  );
  const body =
    hookFraction < 1 ? resamplePolyline(points, BODY_SAMPLE_COUNT, 0, hookFraction) : points;
  if (getSinuosity(body) > MIN_CORNER_SINUOSITY) {
    distortions.push({ kind: "chord", profile: createStrokeProfile(getEndpoints(points)) });
  }
  return distortions;
}
