import type { CatalogueIndex, KanjiSummary } from "../catalogue/types.ts";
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

export function planKnownItems(selection: readonly KanjiSummary[], scope: StudyScope): KnownPlan {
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

/** Returns the distinct jōyō kanji in `text`, in order of first appearance. */
export function extractKanji(text: string, catalogue: CatalogueIndex): KanjiSummary[] {
  // NFKC maps Kangxi radicals and compatibility ideographs, common in text copied from PDFs.
  return [...new Set(text.normalize("NFKC"))].flatMap((character) => {
    const item = catalogue.itemsById.get(character);
    return item && !item.isRadical ? [item] : [];
  });
}
