import { getItems } from "../catalogue/lookup.ts";
import type { KanjiSummary } from "../catalogue/types.ts";
import type { SessionCard } from "../scheduling/cards.ts";
import { shuffleValues, sortByKey } from "../scheduling/sampling.ts";
import type { SessionOptions } from "../scheduling/types.ts";
import type { StudySession } from "./state.ts";

export type QuickCheckOptions = Pick<
  SessionOptions,
  "catalogue" | "itemStates" | "writingEnabled" | "random"
>;

/** Returns a recall card for each of `kanjiIds`, which are in lesson order, and one tracing card. */
export function buildQuickCheck(
  kanjiIds: readonly string[],
  options: QuickCheckOptions,
): SessionCard[] {
  // The last lesson was on screen a moment ago, so it is asked last.
  const askedIds = [...shuffleValues(kanjiIds.slice(0, -1), options.random), ...kanjiIds.slice(-1)];
  const cards = askedIds.map((kanjiId): SessionCard => ({
    kanjiId,
    kind: "recall",
    isPrinted: false,
    role: "check",
  }));
  const tracedItem = options.writingEnabled ? selectTracedItem(kanjiIds, options) : undefined;
  if (!tracedItem) return cards;
  return [...cards, { kanjiId: tracedItem.id, kind: "writing", hasGuide: true, role: "check" }];
}

/** Returns the indexes of the cards in the quick check that surrounds the current card, if any. */
export function listQuickCheckIndexes({ cards, cardIndex }: StudySession): number[] {
  const previousItemIndex = cards.findLastIndex(({ role }, index) => index <= cardIndex && !role);
  const indexes: number[] = [];
  for (let index = previousItemIndex + 1; cards[index]?.role; index++) {
    if (cards[index]?.role === "check") indexes.push(index);
  }
  const isSurrounded = Math.min(...indexes) <= cardIndex && cardIndex <= Math.max(...indexes);
  return isSurrounded ? indexes : [];
}

/** Prefers a kanji to a part, and then the one that contains most of the others. */
function selectTracedItem(
  kanjiIds: readonly string[],
  { catalogue, itemStates }: QuickCheckOptions,
): KanjiSummary | undefined {
  const untracedItems = getItems(catalogue, kanjiIds).filter(
    ({ id }) => !itemStates.get(id)?.writing,
  );
  const rankedItems = sortByKey(
    untracedItems,
    ({ componentIds }) => -componentIds.filter((id) => kanjiIds.includes(id)).length,
  );
  return rankedItems.find(({ isRadical }) => !isRadical) ?? rankedItems[0];
}
