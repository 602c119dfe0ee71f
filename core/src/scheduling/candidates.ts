import { getRecallProbability } from "../progress/memory.ts";
import type { ItemState } from "../progress/types.ts";
import type { StudyScope } from "./types.ts";

export interface ReviewCandidate {
  state: ItemState;
  probability: number;
}

/** Returns every learned, unlocked item with its recall probability at `now`, in path order. */
export function getReviewCandidates(
  { catalogue, itemStates, isLocked }: StudyScope,
  now: number,
): ReviewCandidate[] {
  const candidates: ReviewCandidate[] = [];
  for (const item of catalogue.items) {
    const state = itemStates.get(item.id);
    if (state && state.stage !== "unseen" && !isLocked(item)) {
      candidates.push({ state, probability: getRecallProbability(state, now) });
    }
  }
  return candidates;
}
