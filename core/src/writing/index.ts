export { fitToModel, getModelAlignment } from "./alignment.ts";
export { checkStroke } from "./check-stroke.ts";
export {
  createExercise,
  getWritingOutcome,
  isAttemptClean,
  isAttemptComplete,
  reduceExercise,
  type ExerciseOptions,
  type WritingAction,
  type WritingExercise,
  type WritingOutcome,
} from "./exercise.ts";
export { STROKE_BOX_SIZE, type Point } from "./point.ts";
export {
  getBounds,
  getDistance,
  getEndpoints,
  getPolylineLength,
  getSinuosity,
  interpolatePoint,
  resamplePolyline,
  type Polyline,
} from "./polyline.ts";
export { describeDifference } from "./rivals/describe-difference.ts";
export type { Confusion } from "./rivals/find-confusion.ts";
export { flattenPath, getPathStart } from "./svg-path.ts";
export type * from "./verdict.ts";
export { getWordCue, type WordCue } from "./word-cue.ts";
