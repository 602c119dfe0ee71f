import { getDecay, getPassCount } from "../progress/memory.ts";
import type { Memory } from "../progress/types.ts";
import { sortByKey } from "./sampling.ts";

const WEAK_THRESHOLD = 1.1;

/**
 * Returns the decay of `memory`, divided by its passes if it has no lapse. The fixed grading
 * multiplier underestimates the stability of such a memory.
 */
export function getWeakness(memory: Memory, now: number): number {
  const decay = getDecay(memory, now);
  return memory.lapses > 0 ? decay : decay / getPassCount(memory.stability);
}

export function isWeak(memory: Memory, now: number): boolean {
  return getWeakness(memory, now) > WEAK_THRESHOLD;
}

export function sortWeakestFirst<State extends Memory>(states: readonly State[], now: number) {
  return sortByKey(states, (state) => -getWeakness(state, now));
}
