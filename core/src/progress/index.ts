export { buildCalendar, type Calendar } from "./calendar.ts";
export {
  getDateOfEpochDay,
  getEpochDay,
  getLocalDate,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from "./dates.ts";
export {
  appendReviews,
  applyLateReviews,
  applyReviews,
  createEmptyProgress,
  foldReviews,
  getLateKanjiIds,
} from "./fold.ts";
export { REVIEW_RULES } from "./grading.ts";
export { getRecallProbability, isDue, isLearned } from "./memory.ts";
export { sequenceReviews } from "./order.ts";
export { createReview, type ReviewInput } from "./review.ts";
export { isSnapshotCurrent, parseProgress, serializeProgress } from "./snapshot.ts";
export type { ActivityTotals, ItemState, LocalDate, Progress } from "./types.ts";
