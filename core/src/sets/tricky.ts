import { getStageAndMastery } from "../progress/meaning.ts";
import { isLearned } from "../progress/memory.ts";
import type { ItemState, Memory } from "../progress/types.ts";

const MIN_TRICKY_LAPSES = 3;
const RECOVERY_PASS_COUNT = 3;

/** Returns the skill that the learner keeps missing, or null if the item is not tricky. */
export function getTrickyReason(state: ItemState | undefined) {
  if (!state || !isLearned(state)) return null;
  if (hasRepeatedLapses(state)) return "meaning";
  if (state.mistakenForIds.length > 0) return "look-alike";
  return hasTrickyWriting(state) ? "writing" : null;
}

export function hasTrickyWriting({ mistakenForIds, writing }: ItemState): boolean {
  return mistakenForIds.length > 0 || (writing !== null && hasRepeatedLapses(writing));
}

function hasRepeatedLapses(memory: Memory): boolean {
  // A stable memory is seldom due, so three passes would take months.
  const requiredPassCount = getStageAndMastery(memory).stage === "known" ? 1 : RECOVERY_PASS_COUNT;
  return memory.lapses >= MIN_TRICKY_LAPSES && memory.consecutivePasses < requiredPassCount;
}
