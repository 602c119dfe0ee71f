import { memoizeByIdentity } from "./memoize.ts";
import type { Model, ModelStroke } from "./model.ts";
import type { Point } from "./point.ts";
import { getDistance, getEndpoints, getSinuosity, resamplePolyline } from "./polyline.ts";
import { createStrokeProfile, type StrokeProfile } from "./stroke-profile.ts";
import type { MissReason } from "./verdict.ts";

/** On a shorter stroke, half the length or a rounded-off corner is ordinary handwriting. */
const MIN_LONG_STROKE_LENGTH = 29.9; // 30, less what flattening a curve loses.
const MIN_CORNER_SINUOSITY = 1.15;
const MIN_SWEEP_HEADING = 0.58 * Math.PI;
const BODY_SAMPLE_COUNT = 32;
/** A model stroke that starts further away is not what the learner meant. */
const MAX_START_DISTANCE = 24;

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

/** Something that a learner may draw in place of the expected stroke. */
interface Mistake {
  reason: MissReason;
  profile: StrokeProfile;
  /** How far its cost must be below the expected stroke's before the stroke is refused. */
  margin: number;
}

const getDistortions = memoizeByIdentity(listDistortions);

export function listMistakes(model: Model, expectedIndex: number, drawnStart: Point): Mistake[] {
  return model.starts.flatMap((start, index) => {
    if (index === expectedIndex) return getDistortions(model.getStroke(index));
    if (getDistance(start, drawnStart) > MAX_START_DISTANCE) return [];
    const reason = index < expectedIndex ? "repeated" : "later";
    const margin = index === expectedIndex + 1 ? MARGINS.next : MARGINS[reason];
    return model.getStroke(index).forms.map((profile) => ({ reason, profile, margin }));
  });
}

function listDistortions({ points, profile, hookFraction }: ModelStroke): Mistake[] {
  const reversed = createStrokeProfile([...points].reverse());
  const distortions: Mistake[] = [
    { reason: "reversed", profile: reversed, margin: MARGINS.reversed },
  ];
  if (profile.length < MIN_LONG_STROKE_LENGTH) return distortions;

  // A leftward sweep tapers to nothing, and many writers lift early.
  const isLeftwardSweep = profile.heading > MIN_SWEEP_HEADING;
  const firstHalfMargin = isLeftwardSweep ? MARGINS.firstHalfOfSweep : MARGINS.firstHalf;
  distortions.push(
    { reason: "tooShort", profile: createStrokeProfile(points, 0, 0.5), margin: firstHalfMargin },
    { reason: "tooShort", profile: createStrokeProfile(points, 0.5, 1), margin: MARGINS.lastHalf },
  );
  const body =
    hookFraction < 1 ? resamplePolyline(points, BODY_SAMPLE_COUNT, 0, hookFraction) : points;
  if (getSinuosity(body) > MIN_CORNER_SINUOSITY) {
    const chord = createStrokeProfile(getEndpoints(points));
    distortions.push({ reason: "straightened", profile: chord, margin: MARGINS.chord });
  }
  return distortions;
}
