import {
  applyLateReviews,
  applyReviews,
  groupByKey,
  type Progress,
  type Review,
} from "@sumizora/core";

import type { Ports } from "@/services/ports";

/** A slice ends with the kanji that brings it to this many reviews. */
const SLICE_SIZE = 2_000;

interface FoldInput {
  reviews: Review[];
  /** The applied reviews of each kanji that has a late one in `reviews`. */
  history: Review[];
}

/** Adds reviews to `base`, and yields between slices so that a long log never blocks the screen. */
export async function foldInSlices(
  base: Progress,
  input: FoldInput,
  yieldToUi: Ports["yieldToUi"],
): Promise<Progress> {
  let progress = base;
  for (const [index, { reviews, history }] of splitByKanji(input).entries()) {
    if (index > 0) await yieldToUi();
    progress = applyReviews(progress, reviews) ?? applyLateReviews(progress, reviews, history);
  }
  return progress;
}

/** The order of reviews matters only within one kanji id, so the slices are independent. */
function splitByKanji({ reviews, history }: FoldInput): FoldInput[] {
  const historyByKanji = groupByKey(history, (review) => review.kanjiId);
  const slices: FoldInput[] = [];
  for (const [kanjiId, kanjiReviews] of groupByKey(reviews, (review) => review.kanjiId)) {
    const kanjiHistory = historyByKanji.get(kanjiId) ?? [];
    const slice = slices.at(-1);
    if (slice && slice.reviews.length + slice.history.length < SLICE_SIZE) {
      slice.reviews = slice.reviews.concat(kanjiReviews);
      slice.history = slice.history.concat(kanjiHistory);
    } else {
      slices.push({ reviews: kanjiReviews, history: kanjiHistory });
    }
  }
  return slices;
}
