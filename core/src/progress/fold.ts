import type { Review } from "../contract/reviews.ts";
import { addToDay, addToTotals, createEmptyDay } from "./activity.ts";
import { createUnseenState, gradeItem } from "./grading.ts";
import type { Progress } from "./types.ts";

export function createEmptyProgress(): Progress {
  return { itemStates: new Map(), days: new Map(), totals: { reviews: 0, xp: 0, durationMs: 0 } };
}

/** Replays a whole log. The result depends neither on the order of `reviews` nor on duplicates. */
export function foldReviews(reviews: readonly Review[]): Progress {
  return foldOnto(createEmptyProgress(), reviews);
}

/**
 * Adds `reviews` to `progress`, with the same result as a replay of the whole log. Returns null
 * when one of them does not sort after its item's applied reviews: call `foldReviews` instead.
 */
export function applyReviews(progress: Progress, reviews: readonly Review[]): Progress | null {
  const needsReplay = reviews.some(
    ({ kanjiId, order }) => order <= (progress.itemStates.get(kanjiId)?.lastOrder ?? -Infinity),
  );
  return needsReplay ? null : foldOnto(progress, reviews);
}

function foldOnto(base: Progress, reviews: readonly Review[]): Progress {
  const itemStates = createMapDraft(base.itemStates, createUnseenState);
  const days = createMapDraft(base.days, createEmptyDay);
  const totals = { ...base.totals };

  for (const review of sortUniqueReviews(reviews)) {
    gradeItem(itemStates.getMutable(review.kanjiId), review);
    if (review.kind === "known") continue;
    addToDay(days.getMutable(review.day), review);
    addToTotals(totals, review);
  }
  return { itemStates: itemStates.entries, days: days.entries, totals };
}

function sortUniqueReviews(reviews: readonly Review[]): Review[] {
  return [...reviews]
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0))
    .filter((review, index, sorted) => review.id !== sorted[index + 1]?.id);
}

/** Creates a copy-on-write map: values that are never requested keep their identity. */
function createMapDraft<Value extends object>(
  base: ReadonlyMap<string, Value>,
  createValue: (key: string) => Value,
) {
  const entries = new Map(base);

  function getMutable(key: string): Value {
    const current = entries.get(key);
    if (current && current !== base.get(key)) return current;
    const copy = current ? { ...current } : createValue(key);
    entries.set(key, copy);
    return copy;
  }

  return { entries, getMutable };
}
