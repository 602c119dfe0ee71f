import { getEpochDay } from "../progress/dates.ts";
import type { LocalDate } from "../progress/types.ts";
import { listPickedLessons } from "./lessons.ts";
import { getStandardReviewSlotCount } from "./plan.ts";
import { listReviewableStates } from "./scope.ts";
import type { PlanOptions, SessionMode } from "./types.ts";
import { isWeak } from "./weakness.ts";

const LONG_ABSENCE_DAYS = 3;

interface RecommendationOptions extends PlanOptions {
  /** The result of `isLongAbsence` for the last active date. */
  isReturning: boolean;
}

export function isLongAbsence(lastActiveDate: LocalDate | null, today: LocalDate): boolean {
  if (lastActiveDate === null) return false;
  return getEpochDay(today) - getEpochDay(lastActiveDate) >= LONG_ABSENCE_DAYS;
}

/** Returns the mode of Study home's main button. */
export function getRecommendedMode(options: RecommendationOptions): SessionMode {
  const { isReturning, dailySize, now } = options;
  const hasReviewSlot = listPickedLessons(options).length < dailySize;
  if (isReturning || !hasReviewSlot) return "standard";
  const weakCount = listReviewableStates(options).filter((state) => isWeak(state, now)).length;
  return weakCount > getStandardReviewSlotCount(dailySize) ? "strengthen" : "standard";
}
