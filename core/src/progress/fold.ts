import type { Review } from "../contract/reviews.ts";
import { addToDay, addToTotals, createEmptyDay, getDayKey } from "./activity.ts";
import {
  createUnseenState,
  createUnseenWordState,
  getReviewRule,
  isStudyReview,
} from "./grading.ts";
import { createMapDraft } from "./map-draft.ts";
import { getStageAndMastery } from "./meaning.ts";
import { getLastOrder, getSubjectId, sequenceReviews, sortUniqueReviews } from "./order.ts";
import type { Progress } from "./types.ts";

type States = Pick<Progress, "itemStates" | "wordStates">;
type Activity = Pick<Progress, "days" | "totals">;

export function createEmptyProgress(): Progress {
  return {
    itemStates: new Map(),
    wordStates: new Map(),
    days: new Map(),
    totals: { reviews: 0, xp: 0, durationMs: 0 },
  };
}

/** Replays a whole log. The result depends neither on the order of `reviews` nor on duplicates. */
export function foldReviews(reviews: readonly Review[]): Progress {
  return foldOnto(createEmptyProgress(), reviews);
}

/**
 * Adds `reviews` to `progress`, with the same result as a replay of the whole log. Returns null
 * when one of them is late: call `applyLateReviews` instead.
 */
export function applyReviews(progress: Progress, reviews: readonly Review[]): Progress | null {
  return getLateKanjiIds(progress, reviews).size > 0 ? null : foldOnto(progress, reviews);
}

/** Applies `reviews` as if none of them were late. A late one takes its position at the next sync. */
export function appendReviews(progress: Progress, reviews: readonly Review[]): Progress {
  if (reviews.length === 0) return progress;
  return foldOnto(progress, sequenceReviews(progress, sortUniqueReviews(reviews)));
}

/** Returns the `kanjiId` of each review that does not sort after its subject's applied reviews. */
export function getLateKanjiIds(progress: Progress, reviews: readonly Review[]): Set<string> {
  const lateReviews = reviews.filter((review) => review.order <= getLastOrder(progress, review));
  return new Set(lateReviews.map(({ kanjiId }) => kanjiId));
}

/**
 * Adds `reviews` to `progress`, and replays only the subjects of the late ones. `history` must hold
 * every applied review whose `kanjiId` is in `getLateKanjiIds(progress, reviews)`.
 */
export function applyLateReviews(
  progress: Progress,
  reviews: readonly Review[],
  history: readonly Review[],
): Progress {
  const lateKanjiIds = getLateKanjiIds(progress, reviews);
  const extended = foldOnto(progress, reviews);
  const replayed = gradeReviews(
    createEmptyProgress(),
    sortUniqueReviews([...history, ...reviews].filter(({ kanjiId }) => lateKanjiIds.has(kanjiId))),
  );
  return {
    ...extended,
    itemStates: new Map([...extended.itemStates, ...replayed.itemStates]),
    wordStates: new Map([...extended.wordStates, ...replayed.wordStates]),
  };
}

function foldOnto(base: Progress, reviews: readonly Review[]): Progress {
  const sortedReviews = sortUniqueReviews(reviews);
  return { ...gradeReviews(base, sortedReviews), ...countReviews(base, sortedReviews) };
}

/** Skips the kinds of later releases. */
function gradeReviews(base: States, sortedReviews: readonly Review[]): States {
  const itemStates = createMapDraft(base.itemStates);
  const wordStates = createMapDraft(base.wordStates);
  for (const review of sortedReviews) {
    const rule = getReviewRule(review);
    if (rule?.subject === "item") {
      const state = itemStates.getMutable(review.kanjiId, createUnseenState);
      rule.applyReview(state, review);
      Object.assign(state, getStageAndMastery(state));
      state.lastOrder = review.order;
    } else if (rule?.subject === "word") {
      const state = wordStates.getMutable(getSubjectId(review), createUnseenWordState);
      rule.applyReview(state, review);
      state.lastOrder = review.order;
    }
  }
  return { itemStates: itemStates.buildMap(), wordStates: wordStates.buildMap() };
}

function countReviews(base: Activity, reviews: readonly Review[]): Activity {
  const days = createMapDraft(base.days);
  const totals = { ...base.totals };
  for (const review of reviews.filter(isStudyReview)) {
    const dayKey = getDayKey(review.day, review.timeZone);
    const day = days.getMutable(dayKey, () => createEmptyDay(review));
    addToDay(day, review);
    addToTotals(totals, review);
  }
  return { days: days.buildMap(), totals };
}
