export {
  findLearnedLookAlike,
  getDifferingPartIds,
  getDifferingStrokeIndexes,
} from "./comparison.ts";
export { getFinishTime, isDoneForToday } from "./completion.ts";
export { getItemPosition, getQuickCheckPosition, type SessionPosition } from "./position.ts";
export {
  createReviewInput,
  createStudySession,
  getCurrentCard,
  isSessionInProgress,
  removeUnavailableCards,
  studySessionSchema,
  type Answer,
  type StudySession,
} from "./state.ts";
export { summarizeSession, type SessionSummary } from "./summary.ts";
export {
  addReview,
  addUnrecordedTime,
  advanceSession,
  endSession,
  queueTracing,
  skipQuickCheck,
} from "./transitions.ts";
