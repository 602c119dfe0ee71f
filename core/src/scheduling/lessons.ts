import { getItems } from "../catalogue/lookup.ts";
import type { KanjiSummary } from "../catalogue/types.ts";
import { isLearned } from "../progress/memory.ts";
import { partitionUnlockedItems } from "./partition.ts";
import type { StudyScope } from "./types.ts";

/** Returns the unlearned parts of `item` at every depth, each after its own parts. */
export function getMissingParts(item: KanjiSummary, scope: StudyScope): KanjiSummary[] {
  const missingParts = getItems(scope.catalogue, item.componentIds)
    .filter(({ id }) => !isLearned(scope.itemStates.get(id)))
    .flatMap((part) => [...getMissingParts(part, scope), part]);
  return [...new Set(missingParts)];
}

/** Returns undefined at the end of the unlocked path. */
export function getNextLesson(
  scope: StudyScope,
  priorityIds?: readonly string[],
): KanjiSummary | undefined {
  return selectLessons(partitionUnlockedItems(scope).unseenItems, 1, scope, priorityIds)[0];
}

/**
 * Returns up to `count` lessons: `priorityIds` after their missing parts, then `unseenItems`.
 * A selected lesson makes its dependants available.
 */
export function selectLessons(
  unseenItems: readonly KanjiSummary[],
  count: number,
  scope: StudyScope,
  priorityIds: readonly string[] = [],
): KanjiSummary[] {
  const priorityItems = getItems(scope.catalogue, priorityIds)
    .filter((item) => unseenItems.includes(item))
    .flatMap((item) => [...getMissingParts(item, scope), item])
    .filter((item) => !scope.isLocked(item));

  const lessons = new Map<string, KanjiSummary>();
  const isTaught = (id: string) => isLearned(scope.itemStates.get(id)) || lessons.has(id);
  for (const item of priorityItems.concat(unseenItems)) {
    if (lessons.size >= count) break;
    if (item.componentIds.every(isTaught)) lessons.set(item.id, item);
  }
  return [...lessons.values()];
}
