import type { CatalogueIndex, JlptLevel } from "../catalogue/types.ts";
import { isLearned } from "./memory.ts";
import type { ItemStates } from "./types.ts";

export interface LevelProgress {
  level: JlptLevel;
  learnedCount: number;
  totalCount: number;
}

export function getLevelProgress(
  catalogue: CatalogueIndex,
  itemStates: ItemStates,
  level: JlptLevel,
): LevelProgress {
  const items = catalogue.items.filter(({ jlptLevel }) => jlptLevel === level);
  const learnedItems = items.filter(({ id }) => isLearned(itemStates.get(id)));
  return { level, learnedCount: learnedItems.length, totalCount: items.length };
}
