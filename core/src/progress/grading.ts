import type { Review, ReviewKind } from "../contract/reviews.ts";
import { applyLesson, applyMark, applyRecall, getStageAndMastery, revertMark } from "./meaning.ts";
import { createMemory, gradeMemory, isLearned, UNTAUGHT_MEMORY } from "./memory.ts";
import type { ItemState, WordState } from "./types.ts";
import { applyWriting } from "./writing.ts";

interface ItemRule {
  subject: "item";
  applyReview: (state: ItemState, review: Review) => void;
}

interface WordRule {
  subject: "word";
  applyReview: (state: WordState, review: Review) => void;
}

type ReviewRule = (ItemRule | WordRule) & {
  xp: Record<Review["result"], number>;
  /** A card that is left open must not count as hours of study. */
  maxDurationMs: number;
  /** Whether the review counts toward the totals, the heatmap and the streak. */
  isStudy: boolean;
};

const NO_XP = { pass: 0, fail: 0 };
const RECALL_VALUES = { xp: { pass: 5, fail: 1 }, maxDurationMs: 60_000, isStudy: true };
const MARK_VALUES = { xp: NO_XP, maxDurationMs: 0, isStudy: false };

export const REVIEW_RULES: Record<ReviewKind, ReviewRule> = {
  lesson: {
    subject: "item",
    applyReview: applyLesson,
    xp: { pass: 10, fail: 10 },
    maxDurationMs: 180_000,
    isStudy: true,
  },
  recall: {
    subject: "item",
    applyReview: (state, { result, at }) => applyRecall(state, result, Date.parse(at)),
    ...RECALL_VALUES,
  },
  writing: {
    subject: "item",
    applyReview: applyWriting,
    xp: { pass: 8, fail: 0 },
    maxDurationMs: 180_000,
    isStudy: true,
  },
  known: { subject: "item", applyReview: applyMark, ...MARK_VALUES },
  unmark: { subject: "item", applyReview: revertMark, ...MARK_VALUES },
  "word-lesson": { subject: "word", applyReview: applyWordLesson, ...RECALL_VALUES, xp: NO_XP },
  "word-recall": { subject: "word", applyReview: applyWordRecall, ...RECALL_VALUES },
};

const RULES_BY_KIND = new Map(Object.entries(REVIEW_RULES));

/** Returns undefined for a kind from a later release. */
export function getReviewRule({ kind }: Pick<Review, "kind">): ReviewRule | undefined {
  return RULES_BY_KIND.get(kind);
}

export function isStudyReview(review: Review): boolean {
  return getReviewRule(review)?.isStudy ?? true;
}

export function createUnseenState(kanjiId: string): ItemState {
  return {
    kanjiId,
    ...UNTAUGHT_MEMORY,
    ...getStageAndMastery(UNTAUGHT_MEMORY),
    reviews: 0,
    recallPasses: 0,
    learnedOn: null,
    stateBeforeMark: null,
    writingPasses: 0,
    writing: null,
    needsRecall: false,
    mistakenForIds: [],
    lastOrder: 0,
  };
}

export function createUnseenWordState(): WordState {
  return { ...UNTAUGHT_MEMORY, lastResult: null, lastOrder: 0 };
}

function applyWordLesson(state: WordState, { at }: Review): void {
  if (!isLearned(state)) Object.assign(state, createMemory(Date.parse(at)));
}

function applyWordRecall(state: WordState, review: Review): void {
  applyWordLesson(state, review);
  gradeMemory(state, review.result, Date.parse(review.at));
  state.lastResult = review.result;
}
