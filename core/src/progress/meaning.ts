import type { Review, ReviewResult } from "../contract/reviews.ts";
import { createMemory, gradeMemory, isLearned } from "./memory.ts";
import type { ItemState, MeaningState, Memory } from "./types.ts";

const KNOWN_STABILITY = 21;
const MASTERED_STABILITY = 60;

export function getStageAndMastery({
  stability,
  lastReviewedAt,
}: Pick<Memory, "stability" | "lastReviewedAt">): Pick<ItemState, "stage" | "mastery"> {
  if (lastReviewedAt === null) return { stage: "unseen", mastery: 0 };
  return {
    stage: stability >= KNOWN_STABILITY ? "known" : "learning",
    mastery: Math.min(1, stability / MASTERED_STABILITY),
  };
}

export function applyLesson(state: ItemState, { at, day }: Review): void {
  if (isLearned(state)) return;
  Object.assign(state, createMemory(Date.parse(at)));
  state.reviews += 1;
  state.learnedOn = day;
}

export function applyRecall(state: ItemState, result: ReviewResult, now: number): void {
  if (!isLearned(state)) return;
  gradeMemory(state, result, now);
  state.reviews += 1;
  if (result === "pass") state.recallPasses += 1;
  state.needsRecall = false;
}

export function applyMark(state: ItemState, { at, day }: Review): void {
  if (state.stage === "known") return;
  state.stateBeforeMark = copyMeaning(state);
  state.stability = KNOWN_STABILITY;
  state.lastReviewedAt = Date.parse(at);
  state.learnedOn ??= day;
}

export function revertMark(state: ItemState): void {
  if (state.stateBeforeMark) Object.assign(state, state.stateBeforeMark);
}

function copyMeaning(state: MeaningState): MeaningState {
  return {
    stability: state.stability,
    lastReviewedAt: state.lastReviewedAt,
    lapses: state.lapses,
    consecutivePasses: state.consecutivePasses,
    reviews: state.reviews,
    recallPasses: state.recallPasses,
    learnedOn: state.learnedOn,
    stateBeforeMark: state.stateBeforeMark,
  };
}
