import type { KanjiSummary } from "../catalogue/types.ts";
import { isLearned } from "../progress/memory.ts";
import type { ItemState, ItemStates, MeaningState } from "../progress/types.ts";
import type { StudyScope } from "../scheduling/types.ts";

export type KanjiStatus = ItemState["stage"] | "locked";

export interface SetProgress {
  kanjiCount: number;
  /** Includes `knownCount`. */
  learnedCount: number;
  knownCount: number;
}

export function getKanjiStatus(item: KanjiSummary, scope: StudyScope): KanjiStatus {
  return scope.isLocked(item) ? "locked" : (scope.itemStates.get(item.id)?.stage ?? "unseen");
}

export function getSetProgress(
  items: readonly KanjiSummary[],
  itemStates: ItemStates,
): SetProgress {
  const states = items.map(({ id }) => itemStates.get(id));
  return {
    kanjiCount: items.length,
    learnedCount: states.filter(isLearned).length,
    knownCount: states.filter(isKnown).length,
  };
}

export function isKnown(state: ItemState | undefined): boolean {
  return state?.stage === "known";
}

/** Tells whether an "unmark" review would change `state`. */
export function isMarked(state: ItemState | undefined): boolean {
  return Boolean(state?.stateBeforeMark);
}

/** An item can be marked again after a lapse, and an "unmark" review reverts only one mark. */
export function countMarks(state: MeaningState | undefined): number {
  return state?.stateBeforeMark ? 1 + countMarks(state.stateBeforeMark) : 0;
}
