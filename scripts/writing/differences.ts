import {
  getAngleBetween,
  getDistanceToPolyline,
  getEndpoints,
  getPolylineLength,
  getSinuosity,
  getVector,
  type Polyline,
} from "../../core/src/writing/polyline.ts";
import { measureFeature, type Skeleton } from "../../core/src/writing/rivals/features.ts";
import type { StrokeDifference, StrokeFeature } from "../../core/src/writing/rivals/types.ts";
import { groupByKeys } from "../content/group-by.ts";

/** A smaller difference is within what handwriting varies. */
const MIN_DIFFERENCE = 7;
const MAX_COUNT_PER_KIND = 2;
/** An end this close to another stroke is seen as meeting it. */
const MAX_CONTACT_DISTANCE = 8;
/** The form of a shorter stroke, a dot, varies too much between writers. */
const MIN_LINE_LENGTH = 15;
const MAX_PARALLEL_ANGLE = 0.35;
const MAX_STRAIGHT_SINUOSITY = 1.15;
/** People compare a line's length only with the lines that they write just before and after it. */
const MAX_PARALLEL_INDEX_GAP = 2;

/** Lists the clearest features of each kind on which two models differ. */
export function listDifferences(kanji: Skeleton, rival: Skeleton): StrokeDifference[] {
  const differences = listFeatures(kanji.length)
    .filter((feature) => isReliable(feature, [kanji, rival]))
    .map((feature) => ({
      ...feature,
      value: Math.round(measureFeature(kanji, feature)),
      rivalValue: Math.round(measureFeature(rival, feature)),
    }))
    // A ratio is found from both of its strokes. It is kept for the one that the rival shortens.
    .filter(({ kind, value, rivalValue }) => kind !== "ratio" || value > rivalValue)
    .filter((difference) => getSize(difference) >= MIN_DIFFERENCE)
    .sort((a, b) => getSize(b) - getSize(a));
  const differencesByKind = groupByKeys(differences, ({ kind }) => [kind]);
  return [...differencesByKind.values()].flatMap((group) => group.slice(0, MAX_COUNT_PER_KIND));
}

function getSize({ value, rivalValue }: StrokeDifference): number {
  return Math.abs(value - rivalValue);
}

function listFeatures(strokeCount: number): StrokeFeature[] {
  const indexes = Array.from({ length: strokeCount }, (_, index) => index);
  return indexes.flatMap((strokeIndex) =>
    indexes.flatMap((otherIndex) => {
      const kinds =
        strokeIndex === otherIndex
          ? (["length", "slant", "bend"] as const)
          : (["start", "end", "ratio"] as const);
      return kinds.map((kind) => ({ kind, strokeIndex, otherIndex }));
    }),
  );
}

/** Tells whether writers attend to `feature`, so that it survives in any hand. */
function isReliable(feature: StrokeFeature, models: Skeleton[]): boolean {
  const pairs = models.map((model) => ({
    stroke: model[feature.strokeIndex]!,
    other: model[feature.otherIndex]!,
  }));
  switch (feature.kind) {
    case "start":
    case "end": {
      const endIndex = feature.kind === "start" ? 0 : -1;
      return pairs.some(
        ({ stroke, other }) =>
          getDistanceToPolyline(stroke.at(endIndex)!, other) <= MAX_CONTACT_DISTANCE,
      );
    }
    case "ratio":
      return (
        Math.abs(feature.strokeIndex - feature.otherIndex) <= MAX_PARALLEL_INDEX_GAP &&
        pairs.every(({ stroke, other }) => areParallelLines(stroke, other))
      );
    default:
      return pairs.every(({ stroke }) => getPolylineLength(stroke) >= MIN_LINE_LENGTH);
  }
}

function areParallelLines(a: Polyline, b: Polyline): boolean {
  const angle = getAngleBetween(getVector(...getEndpoints(a)), getVector(...getEndpoints(b)));
  const sinuosity = Math.max(getSinuosity(a), getSinuosity(b));
  return angle < MAX_PARALLEL_ANGLE && sinuosity < MAX_STRAIGHT_SINUOSITY;
}
