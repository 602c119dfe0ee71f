export { forecastDayCount, measurePace } from "./forecast.ts";
export { getGoalOutlook, type GoalOutlook } from "./goal.ts";
export { getSetKey, listSetItems, type SetScope } from "./members.ts";
export { countLessonsToFinish } from "./remaining-lessons.ts";
export {
  countMarks,
  getKanjiStatus,
  getSetProgress,
  isKnown,
  isMarked,
  type KanjiStatus,
  type SetProgress,
} from "./status.ts";
export { getTrickyReason } from "./tricky.ts";
