import type { ReviewResult } from "../contract/reviews.ts";
import { MS_PER_DAY } from "./dates.ts";
import type { Memory } from "./types.ts";

/** A memory is due for review when its recall probability is below this value. */
export const DUE_PROBABILITY = 0.85;

const DUE_DECAY = -Math.log(DUE_PROBABILITY);

const PASS_MULTIPLIER = 2.2;
const FAIL_MULTIPLIER = 0.4;

const MIN_STABILITY = 0.5;
const INITIAL_STABILITY = 2;
const MAX_STABILITY = 3650;

export const UNTAUGHT_MEMORY: Memory = {
  stability: MIN_STABILITY,
  lastReviewedAt: null,
  lapses: 0,
  consecutivePasses: 0,
};

/** Returns the memory of a skill that was taught at epoch milliseconds `now`. */
export function createMemory(now: number): Memory {
  return { ...UNTAUGHT_MEMORY, stability: INITIAL_STABILITY, lastReviewedAt: now };
}

/** The grading rule of every skill. It changes `memory` in place, to keep a replay fast. */
export function gradeMemory(memory: Memory, result: ReviewResult, now: number): void {
  if (result === "fail") {
    memory.stability = Math.max(MIN_STABILITY, memory.stability * FAIL_MULTIPLIER);
    memory.lastReviewedAt = now;
    memory.lapses += 1;
    memory.consecutivePasses = 0;
  } else if (isDue(memory, now)) {
    memory.stability = Math.min(MAX_STABILITY, memory.stability * PASS_MULTIPLIER);
    memory.lastReviewedAt = now;
    memory.consecutivePasses += 1;
  }
}

export function isLearned(memory: Memory | undefined): boolean {
  return memory !== undefined && memory.lastReviewedAt !== null;
}

/** Tells whether a pass at `now` increases the stability. */
export function isDue(memory: Memory, now: number): boolean {
  return getDecay(memory, now) > DUE_DECAY;
}

/** Returns Δt / stability at epoch milliseconds `now`, or Infinity for an untaught skill. */
export function getDecay({ lastReviewedAt, stability }: Memory, now: number): number {
  if (lastReviewedAt === null) return Infinity;
  // Clamping a negative Δt to 0 would exclude an item from sessions until a future timestamp.
  return Math.abs(now - lastReviewedAt) / MS_PER_DAY / stability;
}

export function getRecallProbability(memory: Memory, now: number): number {
  return Math.exp(-getDecay(memory, now));
}

/** Returns how many passes in a row, the lesson included, lead to `stability`. */
export function getPassCount(stability: number): number {
  return 1 + Math.log(stability / INITIAL_STABILITY) / Math.log(PASS_MULTIPLIER);
}
