import { compareForms } from "../comparison.ts";
import { getModel, type KanjiShape, type ModelStroke } from "../model.ts";
import type { Axis, Point } from "../point.ts";
import type { Polyline } from "../polyline.ts";
import { getDrawnProfile, type StrokeProfile } from "../stroke-profile.ts";
import { getDotProduct, solveTriangular } from "./cholesky.ts";
import { getLandmarkPoints, getVariationFactors, LANDMARKS_PER_STROKE } from "./hand-variation.ts";

export const TYPICAL_SCALE = 0.85;
const SCALE_DEVIATION_RATIO = 0.2;
const MIN_SCALE = 0.4;

/** Where a stroke is expected, relative to its model and at the model's size. */
export interface StrokePrediction {
  startShift: Point;
  centroidShift: Point;
  endShift: Point;
  /** The standard deviation of `centroidShift`. */
  uncertainty: Point;
}

/** What a learner's strokes so far tell about the others. */
interface Hand {
  /** The size of the writing, as a multiple of the model's. */
  scale: number;
  predictStroke: (strokeIndex: number) => StrokePrediction;
}

function mapAxes<Value>(getValue: (axis: Axis) => Value): Record<Axis, Value> {
  return { x: getValue("x"), y: getValue("y") };
}

/** Gaussian process regression on the landmarks of `written`, the first strokes of `kanji`. */
export function fitHand(kanji: KanjiShape, written: readonly Polyline[]): Hand {
  const model = getModel(kanji.strokes);
  const factors = getVariationFactors(kanji);
  const drawnProfiles = written.map(getDrawnProfile);
  const drawn = decorrelateLandmarks(kanji, drawnProfiles);
  const expected = decorrelateLandmarks(
    kanji,
    drawnProfiles.map((profile, index) => findWrittenForm(model.getStroke(index), profile)),
  );
  const { scale, scaleDeviation } = fitScale(drawn, expected);
  const residuals = mapAxes((axis) =>
    drawn[axis].map((value, i) => value / scale - expected[axis][i]!),
  );

  function predictShift(landmarkIndex: number): Point {
    return mapAxes((axis) => getDotProduct(factors[axis][landmarkIndex]!, residuals[axis]));
  }

  function getUncertainty(strokeIndex: number): Point {
    const { centroid } = model.getStroke(strokeIndex).profile;
    return mapAxes((axis) => {
      const row = factors[axis][LANDMARKS_PER_STROKE * strokeIndex + 1]!;
      // An error in the scale grows with the distance from the strokes that it was fitted to.
      const distance = centroid[axis] - getDotProduct(row, expected[axis]);
      return Math.hypot(distance * scaleDeviation, ...row.slice(residuals[axis].length));
    });
  }

  return {
    scale,
    predictStroke: (strokeIndex) => ({
      startShift: predictShift(LANDMARKS_PER_STROKE * strokeIndex),
      centroidShift: predictShift(LANDMARKS_PER_STROKE * strokeIndex + 1),
      endShift: predictShift(LANDMARKS_PER_STROKE * strokeIndex + 2),
      // A stroke that is written a second time varies as much as a new one.
      uncertainty: getUncertainty(Math.max(strokeIndex, written.length)),
    }),
  };
}

/** Returns the landmarks as values that vary independently, each with a variance of 1. */
function decorrelateLandmarks(
  kanji: KanjiShape,
  profiles: StrokeProfile[],
): Record<Axis, number[]> {
  const points = profiles.flatMap(getLandmarkPoints);
  return mapAxes((axis) => {
    const coordinates = points.map((point) => point[axis]);
    return solveTriangular(getVariationFactors(kanji)[axis], coordinates);
  });
}

/** Least squares, regularised towards TYPICAL_SCALE. */
function fitScale(drawn: Record<Axis, number[]>, expected: Record<Axis, number[]>) {
  const priorWeight = SCALE_DEVIATION_RATIO ** -2;
  const productSum = getDotProduct(drawn.x, expected.x) + getDotProduct(drawn.y, expected.y);
  const squareSum = getDotProduct(expected.x, expected.x) + getDotProduct(expected.y, expected.y);
  const weight = squareSum + priorWeight;
  return {
    scale: Math.max(MIN_SCALE, (productSum + priorWeight * TYPICAL_SCALE) / weight),
    scaleDeviation: 1 / Math.sqrt(weight),
  };
}

/** A stroke written without its hook ends elsewhere, which says nothing about the hand. */
function findWrittenForm({ forms }: ModelStroke, drawn: StrokeProfile): StrokeProfile {
  return forms.reduce((a, b) =>
    compareForms(drawn, a).shape <= compareForms(drawn, b).shape ? a : b,
  );
}
