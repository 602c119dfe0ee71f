import { getEpochDay } from "../progress/dates.ts";
import type { LocalDate } from "../progress/types.ts";
import type { SessionMode, StudyScope } from "./types.ts";
import { getWeakness } from "./weakness.ts";

const WEAK_PROBABILITY = 0.25;
const WEAK_DECAY = -Math.log(WEAK_PROBABILITY);
const MAX_CONSECUTIVE_STRENGTHEN_COUNT = 6;
const LONG_ABSENCE_DAYS = 3;

interface RecommendationOptions extends StudyScope {
  dailySize: number;
  /** Epoch milliseconds. */
  now: number;
  /** The result of `isLongAbsence` for the last active date. */
  isReturning: boolean;
  /** Strengthen sessions since the last standard session. */
  consecutiveStrengthenCount: number;
}

export function isLongAbsence(lastActiveDate: LocalDate | null, today: LocalDate): boolean {
  if (lastActiveDate === null) return false;
  return getEpochDay(today) - getEpochDay(lastActiveDate) >= LONG_ABSENCE_DAYS;
}

/** Returns the mode of Study home's main button. */
export function getRecommendedMode(options: RecommendationOptions): SessionMode {
  const { isReturning, consecutiveStrengthenCount } = options;
  if (isReturning || consecutiveStrengthenCount >= MAX_CONSECUTIVE_STRENGTHEN_COUNT) {
    return "standard";
  }
  return canFillSessionWithWeakItems(options) ? "strengthen" : "standard";
}

/** Stops at the first full session, because this runs at launch. */
function canFillSessionWithWeakItems(options: RecommendationOptions): boolean {
  const { catalogue, itemStates, isLocked, dailySize, now } = options;
  let weakCount = 0;
  for (const state of itemStates.values()) {
    if (state.stage === "unseen" || getWeakness(state, now) <= WEAK_DECAY) continue;
    const item = catalogue.itemsById.get(state.kanjiId);
    if (item && !isLocked(item)) weakCount += 1;
    if (weakCount === dailySize) return true;
  }
  return false;
}
