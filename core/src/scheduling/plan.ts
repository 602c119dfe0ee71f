import type { KanjiSummary } from "../catalogue/types.ts";
import { isDue } from "../progress/memory.ts";
import type { ItemState } from "../progress/types.ts";
import { listPickedLessons, selectLessons } from "./lessons.ts";
import { listReviewableStates } from "./scope.ts";
import type { PlanOptions, SessionMode } from "./types.ts";
import { isWeak } from "./weakness.ts";

const STANDARD_REVIEW_SHARE = 0.6;

/** How a session's slots are divided. It involves no randomness, so Study home can describe it. */
export interface SessionPlan {
  lessons: KanjiSummary[];
  reviewCount: number;
  reviewableStates: ItemState[];
}

export function getStandardReviewSlotCount(dailySize: number): number {
  return Math.floor(STANDARD_REVIEW_SHARE * dailySize);
}

export function planSession(mode: SessionMode, options: PlanOptions): SessionPlan {
  const { dailySize } = options;
  const reviewableStates = listReviewableStates(options);
  const spareSlotCount = dailySize - countReservedSlots(mode, reviewableStates, options);
  const pickedCount = Math.min(dailySize, listPickedLessons(options).length);
  const lessons = selectLessons(Math.max(spareSlotCount, pickedCount), options);
  const reviewCount = Math.min(dailySize - lessons.length, reviewableStates.length);
  return { lessons, reviewCount, reviewableStates };
}

/** Returns the one-based number of the session that teaches the picked item `kanjiId`. */
export function countSessionsUntilPick(kanjiId: string, options: Omit<PlanOptions, "now">): number {
  const lessonIndex = listPickedLessons(options).findIndex(({ id }) => id === kanjiId);
  return Math.floor(lessonIndex / options.dailySize) + 1;
}

/** Returns how many slots go to reviews while lessons remain. */
function countReservedSlots(
  mode: SessionMode,
  states: readonly ItemState[],
  { dailySize, now }: PlanOptions,
): number {
  switch (mode) {
    case "standard": {
      const dueCount = states.filter((state) => isDue(state, now)).length;
      return Math.min(dueCount, getStandardReviewSlotCount(dailySize));
    }
    case "strengthen": {
      const weakCount = states.filter((state) => isWeak(state, now)).length;
      return Math.min(weakCount, dailySize - 1);
    }
  }
}
