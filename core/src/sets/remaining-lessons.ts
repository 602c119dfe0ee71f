import type { JlptLevel } from "../catalogue/types.ts";
import { isLearned } from "../progress/memory.ts";
import { getPartsOfMarkedItems, selectLessons } from "../scheduling/lessons.ts";
import type { LessonChoices, StudyScope } from "../scheduling/types.ts";

type LessonOptions = StudyScope & LessonChoices;

interface RemainingLessons {
  /** The lessons through the level's last kanji, with all that precede it. */
  lessonCount: number;
  /** The level has locked lessons, so `lessonCount` assumes a subscription. */
  needsSubscription: boolean;
  /** The path defers its last kanji, a part of a marked one, so `lessonCount` assumes Learn next. */
  needsLearnNext: boolean;
}

export function countLessonsToFinish(level: JlptLevel, scope: LessonOptions): RemainingLessons {
  const unlearnedItems = scope.catalogue.items.filter(
    ({ id, jlptLevel }) => jlptLevel === level && !isLearned(scope.itemStates.get(id)),
  );
  const needsSubscription = unlearnedItems.some(scope.isLocked);
  const options = needsSubscription ? { ...scope, isLocked: () => false } : scope;

  const pathLessons = listLessonsToFinish(level, options);
  const lastLesson = pathLessons.at(-1);
  const needsLearnNext =
    lastLesson !== undefined &&
    !options.queuedIds?.includes(lastLesson.id) &&
    getPartsOfMarkedItems(options).has(lastLesson);
  const lessons = needsLearnNext
    ? listLessonsToFinish(level, { ...options, queuedIds: unlearnedItems.map(({ id }) => id) })
    : pathLessons;
  return { lessonCount: lessons.length, needsSubscription, needsLearnNext };
}

function listLessonsToFinish(level: JlptLevel, options: LessonOptions) {
  const lessons = selectLessons(Infinity, options);
  return lessons.slice(0, lessons.findLastIndex(({ jlptLevel }) => jlptLevel === level) + 1);
}
