export type { CardOfKind, SessionCard } from "./cards.ts";
export { getMissingParts, getNextLesson, selectLessons } from "./lessons.ts";
export { countSessionsUntilPick, planSession } from "./plan.ts";
export { buildPracticeSession, buildSetPracticeSession, listPracticeSkills } from "./practice.ts";
export { getRecommendedMode, isLongAbsence } from "./recommendation.ts";
export { canReviewItem, listIdsTaughtOn } from "./scope.ts";
export { buildSession } from "./session.ts";
export {
  SKILLS,
  type LessonChoices,
  type PlanOptions,
  type SessionMode,
  type SessionOptions,
  type Skill,
  type StudyScope,
  type WordScope,
} from "./types.ts";
export { buildWordRound, listGainedWords, listOpenWordsWith, selectRoundWords } from "./words.ts";
