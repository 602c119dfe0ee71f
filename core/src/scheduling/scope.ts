import { isLearned } from "../progress/memory.ts";
import type { ItemState, LocalDate } from "../progress/types.ts";
import type { StudyScope } from "./types.ts";

/** Tells whether the item is in the catalogue, learned and unlocked. */
export function canReviewItem(
  id: string,
  { catalogue, itemStates, isLocked }: StudyScope,
): boolean {
  const item = catalogue.itemsById.get(id);
  return item !== undefined && isLearned(itemStates.get(id)) && !isLocked(item);
}

/** Returns the states of the learned, unlocked items, in path order. */
export function listReviewableStates({ catalogue, itemStates, isLocked }: StudyScope): ItemState[] {
  const states: ItemState[] = [];
  for (const item of catalogue.items) {
    const state = itemStates.get(item.id);
    if (state && isLearned(state) && !isLocked(item)) states.push(state);
  }
  return states;
}

/** A mark sets `learnedOn` too, but teaches nothing. */
export function listIdsTaughtOn(date: LocalDate, { itemStates }: StudyScope): string[] {
  return [...itemStates.values()]
    .filter(({ learnedOn, stateBeforeMark }) => learnedOn === date && !stateBeforeMark)
    .map(({ kanjiId }) => kanjiId);
}
