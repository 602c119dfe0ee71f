import { factorCovariance } from "./cholesky.ts";
import { memoizeByIdentity } from "../memoize.ts";
import { getModel, type KanjiShape } from "../model.ts";
import { BOX_CENTER, type Axis, type Point } from "../point.ts";
import { getDirection, getEndpoints } from "../polyline.ts";
import type { StrokeProfile } from "../stroke-profile.ts";

export const LANDMARKS_PER_STROKE = 3;

/** How handwriting departs from its model: squared box units, or squared ratios of a distance. */
const VARIANCES = {
  /** Large, since a kanji may be written anywhere. */
  kanjiShift: 100 ** 2,
  stretchRatio: 0.06 ** 2,
  slantRatio: 0.06 ** 2,
  partShift: 1.7 ** 2,
  bandInPart: 2.5 ** 2,
  bandInSequence: 2.4 ** 2,
  strokeShift: 1.1 ** 2,
  centroid: 1 ** 2,
  endAcross: 0.9 ** 2,
  endAlong: 2.9 ** 2,
};
/** Points that are in line, like the right ends of 目, move together, which resizes their part. */
const BAND_WIDTH = 19;
const BAND_LENGTH = 70;
/** A band holds most between strokes that are written one after the other. */
const BAND_DECAY_PER_STROKE = 0.8;
/** The direction at a stroke's end is measured over this many samples. */
const END_SAMPLE_COUNT = 3;

/** One coordinate of a stroke's start, centroid or end. */
interface Landmark {
  strokeIndex: number;
  partIndex: number;
  /** From the centre of the box, on this axis and on the other one. */
  position: number;
  crossPosition: number;
  /** The variance that it shares with no other landmark. */
  ownVariance: number;
}

export function getLandmarkPoints({ samples, centroid }: StrokeProfile): Point[] {
  const [start, end] = getEndpoints(samples);
  return [start, centroid, end];
}

/** For each axis, the Cholesky factor of how a hand's landmarks vary together, in stroke order. */
export const getVariationFactors = memoizeByIdentity((kanji: KanjiShape) => ({
  x: factorCovariance(listLandmarks(kanji, "x"), getCovariance),
  y: factorCovariance(listLandmarks(kanji, "y"), getCovariance),
}));

function listLandmarks({ strokes, parts }: KanjiShape, axis: Axis): Landmark[] {
  const crossAxis = axis === "x" ? "y" : "x";
  return strokes.flatMap((_, strokeIndex) => {
    const { profile } = getModel(strokes).getStroke(strokeIndex);
    const partIndex = parts.findIndex((part) => part.strokeIndexes.includes(strokeIndex));
    const ownVariances = getOwnVariances(profile, axis);
    return getLandmarkPoints(profile).map((point, i) => ({
      strokeIndex,
      partIndex,
      position: point[axis] - BOX_CENTER[axis],
      crossPosition: point[crossAxis] - BOX_CENTER[crossAxis],
      ownVariance: ownVariances[i]!,
    }));
  });
}

/** An end varies most in the stroke's own direction, where the hand overshoots or stops early. */
function getOwnVariances({ samples }: StrokeProfile, axis: Axis): number[] {
  const getEndVariance = (end: Point, inner: Point) =>
    VARIANCES.endAcross + VARIANCES.endAlong * getDirection(inner, end)[axis] ** 2;
  return [
    getEndVariance(samples[0]!, samples[END_SAMPLE_COUNT]!),
    VARIANCES.centroid,
    getEndVariance(samples.at(-1)!, samples.at(-1 - END_SAMPLE_COUNT)!),
  ];
}

function getCovariance(a: Landmark, b: Landmark): number {
  const across = (a.position - b.position) / BAND_WIDTH;
  const along = (a.crossPosition - b.crossPosition) / BAND_LENGTH;
  const bandOverlap = Math.exp(-(across * across + along * along) / 2);
  const decay = BAND_DECAY_PER_STROKE ** Math.abs(a.strokeIndex - b.strokeIndex);
  let covariance =
    VARIANCES.kanjiShift +
    VARIANCES.stretchRatio * a.position * b.position +
    VARIANCES.slantRatio * a.crossPosition * b.crossPosition +
    VARIANCES.bandInSequence * bandOverlap * decay;
  if (a.partIndex === b.partIndex) {
    covariance += VARIANCES.partShift + VARIANCES.bandInPart * bandOverlap;
  }
  if (a.strokeIndex === b.strokeIndex) covariance += VARIANCES.strokeShift;
  return a === b ? covariance + a.ownVariance : covariance;
}
