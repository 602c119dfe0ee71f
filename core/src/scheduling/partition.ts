import type { KanjiSummary } from "../catalogue/types.ts";
import type { ItemState } from "../progress/types.ts";
import type { StudyScope } from "./types.ts";

/** Splits the unlocked items into learned and unseen, each in path order. */
export function partitionUnlockedItems({ catalogue, itemStates, isLocked }: StudyScope) {
  const learnedStates: ItemState[] = [];
  const unseenItems: KanjiSummary[] = [];
  for (const item of catalogue.items) {
    if (isLocked(item)) continue;
    const state = itemStates.get(item.id);
    if (state && state.stage !== "unseen") learnedStates.push(state);
    else unseenItems.push(item);
  }
  return { learnedStates, unseenItems };
}
