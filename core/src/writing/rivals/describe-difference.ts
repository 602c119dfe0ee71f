import type { Kanji } from "../../catalogue/types.ts";
import { getModel } from "../model.ts";
import type { Point } from "../point.ts";
import { getEndpoints, getVector } from "../polyline.ts";
import type { StrokeProfile } from "../stroke-profile.ts";
import type { StrokeDifference } from "./types.ts";

/** Between these reaches, an end touches the other stroke. */
const MIN_CROSSING_REACH = 4;
const MAX_SEPARATE_REACH = -7;

/** Says in a sentence how `kanji` differs from a rival. The difference's stroke is shown marked. */
export function describeDifference(kanji: Kanji, difference: StrokeDifference): string {
  const model = getModel(kanji.strokes);
  const stroke = model.getStroke(difference.strokeIndex).profile;
  const other = model.getStroke(difference.otherIndex).profile;
  return `In ${kanji.id} the ${describeStroke(difference, stroke, other)}.`;
}

function describeStroke(
  { kind, value, rivalValue }: StrokeDifference,
  stroke: StrokeProfile,
  other: StrokeProfile,
): string {
  const [start, end] = getEndpoints(stroke.samples);
  switch (kind) {
    case "start":
      return `marked stroke ${describeReach(value, rivalValue, nameSide(getVector(end, start)))}`;
    case "end":
      return `marked stroke ${describeReach(value, rivalValue, nameSide(getVector(start, end)))}`;
    case "ratio":
      return value > 0 && rivalValue <= 0
        ? `${nameSide(getVector(other.centroid, stroke.centroid))} line is the longer one`
        : "marked line is longer";
    case "length":
      return `marked stroke is ${value > rivalValue ? "longer" : "shorter"}`;
    case "slant":
      return "marked stroke runs at another angle";
    case "bend":
      return `marked stroke ${value > rivalValue ? "bends more" : "is straighter"}`;
  }
}

function describeReach(reach: number, rivalReach: number, side: string): string {
  if (reach >= MIN_CROSSING_REACH && reach > rivalReach) return `sticks out at the ${side}`;
  if (reach >= MIN_CROSSING_REACH) return `sticks out less at the ${side}`;
  if (reach <= MAX_SEPARATE_REACH && reach < rivalReach) return `leaves a gap at the ${side}`;
  return reach < rivalReach ? `does not stick out at the ${side}` : `leaves no gap at the ${side}`;
}

function nameSide({ x, y }: Point): string {
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? "right" : "left";
  return y > 0 ? "bottom" : "top";
}
