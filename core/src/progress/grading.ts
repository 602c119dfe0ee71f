import type { Review } from "../contract/reviews.ts";
import { isLearned, isPracticeRecall } from "./memory.ts";
import type { ItemState } from "./types.ts";

const PASS_MULTIPLIER = 2.2;
const FAIL_MULTIPLIER = 0.4;

const MIN_STABILITY = 0.5;
const LESSON_STABILITY = 2;
const KNOWN_STABILITY = 21;
const MASTERED_STABILITY = 60;
const MAX_STABILITY = 3650;

export function createUnseenState(kanjiId: string): ItemState {
  return {
    kanjiId,
    stage: "unseen",
    stability: MIN_STABILITY,
    lastReviewedAt: null,
    reviews: 0,
    lapses: 0,
    recallPasses: 0,
    writingPasses: 0,
    mastery: 0,
    learnedOn: null,
    lastOrder: 0,
  };
}

/** Returns the fields that are functions of `stability` and `lastReviewedAt`. */
export function getStageAndMastery(
  stability: number,
  lastReviewedAt: number | null,
): Pick<ItemState, "stage" | "mastery"> {
  if (lastReviewedAt === null) return { stage: "unseen", mastery: 0 };
  return {
    stage: stability >= KNOWN_STABILITY ? "known" : "learning",
    mastery: Math.min(1, stability / MASTERED_STABILITY),
  };
}

/** Returns how many passes in a row, the lesson included, lead to `stability`. */
export function getPassCount(stability: number): number {
  return 1 + Math.log(stability / LESSON_STABILITY) / Math.log(PASS_MULTIPLIER);
}

/** Applies `review` to `state` in place, so that a replay allocates nothing per review. */
export function gradeItem(state: ItemState, review: Review): void {
  state.lastOrder = review.order;
  switch (review.kind) {
    case "lesson":
      if (isLearned(state)) return;
      state.reviews += 1;
      setStability(state, LESSON_STABILITY, review);
      return;
    case "recall":
      if (isLearned(state)) gradeRecall(state, review);
      return;
    case "writing":
      if (review.result === "pass") state.writingPasses += 1;
      return;
    case "known":
      if (state.stage !== "known") setStability(state, KNOWN_STABILITY, review);
      return;
  }
}

function gradeRecall(state: ItemState, review: Review): void {
  state.reviews += 1;
  if (review.result === "fail") {
    state.lapses += 1;
    setStability(state, state.stability * FAIL_MULTIPLIER, review);
    return;
  }
  state.recallPasses += 1;
  if (!isPracticeRecall(state, Date.parse(review.at))) {
    setStability(state, state.stability * PASS_MULTIPLIER, review);
  }
}

function setStability(state: ItemState, stability: number, review: Review): void {
  state.stability = Math.min(MAX_STABILITY, Math.max(MIN_STABILITY, stability));
  state.lastReviewedAt = Date.parse(review.at);
  state.learnedOn ??= review.day;
  Object.assign(state, getStageAndMastery(state.stability, state.lastReviewedAt));
}
