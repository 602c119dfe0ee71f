import { getItems } from "../catalogue/lookup.ts";
import type { KanjiSummary } from "../catalogue/types.ts";
import { isLearned } from "../progress/memory.ts";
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
  return selectLessons(1, scope, priorityIds)[0];
}

/**
 * Returns up to `count` lessons: `priorityIds` after their missing parts, then the path.
 * A selected lesson makes its dependants available.
 */
export function selectLessons(
  count: number,
  scope: StudyScope,
  priorityIds: readonly string[] = [],
): KanjiSummary[] {
  const { catalogue, itemStates, isLocked } = scope;
  const lessons = new Map<string, KanjiSummary>();
  const isTaught = (id: string) => isLearned(itemStates.get(id)) || lessons.has(id);
  const needsLesson = (item: KanjiSummary) => !isTaught(item.id) && !isLocked(item);

  const priorityItems = getItems(catalogue, priorityIds)
    .filter(needsLesson)
    .flatMap((item) => [...getMissingParts(item, scope), item]);
  for (const item of priorityItems.concat(catalogue.items)) {
    if (lessons.size >= count) break;
    if (needsLesson(item) && item.componentIds.every(isTaught)) lessons.set(item.id, item);
  }
  return [...lessons.values()];
}
