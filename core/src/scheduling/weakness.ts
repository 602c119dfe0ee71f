import { getDecay, getPassCount } from "../progress/memory.ts";
import type { ItemState } from "../progress/types.ts";

/**
 * Returns Strengthen's ranking key: the item's decay, divided by its passes if it has no lapse.
 * The fixed grading multiplier underestimates the stability of such an item.
 */
export function getWeakness(state: ItemState, now: number): number {
  const decay = getDecay(state, now);
  return state.lapses > 0 ? decay : decay / getPassCount(state.stability);
}
