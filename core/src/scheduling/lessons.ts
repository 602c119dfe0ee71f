import type { KanjiSummary } from "../catalogue/types.ts";
import { isLearned } from "../progress/memory.ts";
import type { StudyScope } from "./types.ts";

/** Returns the unlearned parts of `item` at every depth, each after its own parts. */
export function getMissingParts(item: KanjiSummary, scope: StudyScope): KanjiSummary[] {
  const missingParts = item.componentIds.flatMap((id) => {
    const part = scope.catalogue.itemsById.get(id);
    if (!part || isLearned(scope.itemStates.get(id))) return [];
    return [...getMissingParts(part, scope), part];
  });
  return [...new Set(missingParts)];
}

/**
 * Returns the next `count` lessons: `priorityIds` after their missing parts, then the path.
 * A selected lesson makes its dependants available.
 */
export function selectLessons(
  scope: StudyScope,
  count: number,
  priorityIds: readonly string[] = [],
): KanjiSummary[] {
  const { catalogue, itemStates, isLocked } = scope;
  const priorityItems = priorityIds.flatMap((id) => {
    const item = catalogue.itemsById.get(id);
    return item && !isLocked(item) ? [...getMissingParts(item, scope), item] : [];
  });

  const lessons = new Map<string, KanjiSummary>();
  const isTaught = (id: string) => isLearned(itemStates.get(id)) || lessons.has(id);
  for (const item of priorityItems.concat(catalogue.items)) {
    if (lessons.size >= count) break;
    if (!isTaught(item.id) && !isLocked(item) && item.componentIds.every(isTaught)) {
      lessons.set(item.id, item);
    }
  }
  return [...lessons.values()];
}
