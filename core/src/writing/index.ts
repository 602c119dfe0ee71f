export { checkUnguidedStroke, fitAlignment } from "./alignment.ts";
export { checkStroke, warmUpStrokeCheck } from "./check-stroke.ts";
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
export { flattenPath, getPathStart } from "./svg-path.ts";
export type * from "./verdict.ts";
