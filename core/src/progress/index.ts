export {
  getDateOfEpochDay,
  getEpochDay,
  getLocalDate,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from "./dates.ts";
export { applyReviews, createEmptyProgress, foldReviews } from "./fold.ts";
export { getRecallProbability, isLearned, isPracticeRecall } from "./memory.ts";
export { createReview, REVIEW_XP, type ReviewInput } from "./review.ts";
export { parseProgress, serializeProgress } from "./snapshot.ts";
export { getStreak } from "./streak.ts";
export type { DayActivity, LocalDate, Progress } from "./types.ts";
