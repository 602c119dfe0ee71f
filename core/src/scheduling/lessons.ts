import { getItems } from "../catalogue/lookup.ts";
import type { KanjiSummary } from "../catalogue/types.ts";
import { isLearned } from "../progress/memory.ts";
import type { LessonChoices, StudyScope } from "./types.ts";

type LessonOptions = StudyScope & LessonChoices;

/** Returns the unlearned parts of `item` at every depth, each after its own parts. */
export function getMissingParts(
  item: Pick<KanjiSummary, "componentIds">,
  scope: StudyScope,
): KanjiSummary[] {
  const missingParts = getItems(scope.catalogue, item.componentIds)
    .filter(({ id }) => !isLearned(scope.itemStates.get(id)))
    .flatMap((part) => [...getMissingParts(part, scope), part]);
  return [...new Set(missingParts)];
}

/** Returns undefined at the end of the unlocked path. */
export function getNextLesson(options: LessonOptions): KanjiSummary | undefined {
  return selectLessons(1, options)[0];
}

/** Returns the lessons that "Learn this next" asks for: each picked item after its parts. */
export function listPickedLessons(options: LessonOptions): KanjiSummary[] {
  return listLessons(getItems(options.catalogue, options.pickedIds ?? []), Infinity, options);
}

/**
 * Returns up to `count` lessons: the learner's choices, then the path. The unlearned parts of
 * marked kanji wait until a lesson needs them, or until no other lesson is left.
 */
export function selectLessons(count: number, options: LessonOptions): KanjiSummary[] {
  const { catalogue, pickedIds = [], queuedIds = [] } = options;
  const chosenItems = getItems(catalogue, [...pickedIds, ...queuedIds]);
  const deferredParts = getPartsOfMarkedItems(options);
  const pathItems = catalogue.items.filter((item) => !deferredParts.has(item));
  return listLessons(chosenItems.concat(pathItems, catalogue.items), count, options);
}

/** Returns the first `count` lessons that teach `targets` in order, each after its missing parts. */
function listLessons(targets: readonly KanjiSummary[], count: number, scope: StudyScope) {
  const lessons = new Set<KanjiSummary>();
  for (const target of targets) {
    if (lessons.size >= count) break;
    if (isLearned(scope.itemStates.get(target.id)) || scope.isLocked(target)) continue;
    const missingParts = getMissingParts(target, scope);
    if (missingParts.some(scope.isLocked)) continue;
    for (const item of [...missingParts, target]) lessons.add(item);
  }
  return [...lessons].slice(0, count);
}

export function getPartsOfMarkedItems(scope: StudyScope): Set<KanjiSummary> {
  const markedIds = [...scope.itemStates.values()]
    .filter((state) => state.stateBeforeMark !== null)
    .map(({ kanjiId }) => kanjiId);
  const markedItems = getItems(scope.catalogue, markedIds);
  const componentIds = [...new Set(markedItems.flatMap((item) => item.componentIds))];
  return new Set(getMissingParts({ componentIds }, scope));
}
