import { getItems } from "../catalogue/lookup.ts";
import type { Catalogue, KanjiSummary } from "../catalogue/types.ts";
import { getMissingParts } from "./lessons.ts";
import type { StudyScope } from "./types.ts";

/** The effect of "I already know this" on a selection. The lists are disjoint. */
export interface KnownPlan {
  /** Selected items to mark. */
  items: KanjiSummary[];
  /** Unlearned parts of `items`, to mark with them. */
  parts: KanjiSummary[];
  lockedItems: KanjiSummary[];
  alreadyKnownItems: KanjiSummary[];
}

export function planKnownItems(selectedIds: readonly string[], scope: StudyScope): KnownPlan {
  const selection = getItems(scope.catalogue, [...new Set(selectedIds)]);
  const isKnown = ({ id }: KanjiSummary) => scope.itemStates.get(id)?.stage === "known";
  const unlockedItems = selection.filter((item) => !scope.isLocked(item));
  const items = unlockedItems.filter((item) => !isKnown(item));

  const parts = new Set(items.flatMap((item) => getMissingParts(item, scope)));
  for (const item of items) parts.delete(item);

  return {
    items,
    parts: [...parts],
    lockedItems: selection.filter(scope.isLocked),
    alreadyKnownItems: unlockedItems.filter(isKnown),
  };
}

/** Returns the jōyō kanji that occur in `text`, in path order. */
export function extractKanji(text: string, catalogue: Catalogue): KanjiSummary[] {
  // NFKC maps Kangxi radicals and compatibility ideographs, common in text copied from PDFs.
  const characters = new Set(text.normalize("NFKC"));
  return catalogue.items.filter(
    ({ id, aliases, isRadical }) =>
      !isRadical && (characters.has(id) || aliases.some((alias) => characters.has(alias))),
  );
}
