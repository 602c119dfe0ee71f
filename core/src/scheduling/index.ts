export { extractKanji, planKnownItems, type KnownPlan } from "./known.ts";
export { getMissingParts, getNextLesson } from "./lessons.ts";
export { getRecommendedMode, isLongAbsence } from "./recommendation.ts";
export { buildPracticeRound, buildSession } from "./session.ts";
export { summarizeSession, type SessionSummary } from "./summary.ts";
export {
  CARD_KINDS,
  type SessionCard,
  type SessionMode,
  type SessionOptions,
  type StudyScope,
} from "./types.ts";
