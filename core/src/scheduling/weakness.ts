import { getDecay, getPassCount, isDue } from "../progress/memory.ts";
import type { Memory } from "../progress/types.ts";

const WEAK_THRESHOLD = 1.1;
const OUTLIER_RATIO = 2;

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

/**
 * Returns an ascending sort key: due memories, weakest first, and then the least recently reviewed.
 * A pass changes only a due memory, so weakness alone would repeat a practice session indefinitely.
 */
export function getPracticeRank(memory: Memory | null, lastOrder: number, now: number): number {
  return memory && isDue(memory, now) ? -getWeakness(memory, now) : lastOrder;
}

/** Tells whether `memory` is weak, and far weaker than each of `others`. */
export function isWeaknessOutlier(memory: Memory, others: readonly Memory[], now: number): boolean {
  const threshold = getWeakness(memory, now) / OUTLIER_RATIO;
  return isWeak(memory, now) && others.every((other) => getWeakness(other, now) < threshold);
}
