import type { JlptLevel } from "../catalogue/types.ts";
import type { Goal } from "../contract/sets.ts";
import { MAX_DAILY_SIZE, MIN_DAILY_SIZE } from "../contract/settings.ts";
import type { Calendar } from "../progress/calendar.ts";
import { getEpochDay } from "../progress/dates.ts";
import type { ItemStates, LocalDate } from "../progress/types.ts";
import { getPartsOfMarkedItems, selectLessons } from "../scheduling/lessons.ts";
import type { LessonChoices, StudyScope } from "../scheduling/types.ts";

// Fitted to the simulated learners of bench/scheduling. See getLessonCurve.
const CURVE_EXPONENT = 0.82;
const CURVE_OFFSET = 4;
const TYPICAL_LESSON_YIELD = 0.37;

/** A learner's habit can change within weeks, whereas their rate of forgetting is steady. */
const HABIT_WINDOW_DAYS = 28;
const YIELD_WINDOW_DAYS = 180;
const MIN_STUDY_DAYS = 7;

export interface Pace {
  /** False when recent study is too little, and a typical daily learner's pace is assumed. */
  isMeasured: boolean;
  /** The lesson total is `lessonYield` × `dailySize` × `getLessonCurve(studyDayCount)`. */
  lessonYield: number;
  dailySize: number;
  studyDayCount: number;
  /** The fraction of recent days with study. */
  studyDayShare: number;
}

interface PaceOptions extends Pick<Calendar, "today" | "activityByDate"> {
  itemStates: ItemStates;
  dailySize: number;
  baseline?: Goal["baseline"];
}

export function measurePace(options: PaceOptions): Pace {
  const { today, activityByDate, itemStates, dailySize, baseline } = options;
  const lastDay = getEpochDay(today);
  const getAge = (date: LocalDate) => Math.max(0, lastDay - getEpochDay(date));

  const studyDays = Array.from(activityByDate, ([date, { reviews }]) => ({
    age: getAge(date),
    // A day's reviews include practice, so they only bound its session size.
    size: Math.min(reviews, baseline && date <= baseline.endDate ? baseline.dailySize : dailySize),
  }));
  const studyDayCount = studyDays.length;
  const yieldDays = studyDays.filter(({ age }) => age < YIELD_WINDOW_DAYS);
  // Today is no missed day while it lasts.
  const minAge = activityByDate.has(today) ? 0 : 1;
  const habitDays = studyDays.filter(({ age }) => age < minAge + HABIT_WINDOW_DAYS);
  const lessonCount = [...itemStates.values()].filter((state) => {
    // A mark sets `learnedOn` too, but is no lesson.
    const { learnedOn } = state.stateBeforeMark ?? state;
    return learnedOn !== null && getAge(learnedOn) < YIELD_WINDOW_DAYS;
  }).length;

  if (yieldDays.length < MIN_STUDY_DAYS || habitDays.length === 0 || lessonCount === 0) {
    const lessonYield = TYPICAL_LESSON_YIELD;
    return { isMeasured: false, lessonYield, dailySize, studyDayCount, studyDayShare: 1 };
  }
  const growth = getLessonCurve(studyDayCount) - getLessonCurve(studyDayCount - yieldDays.length);
  const elapsedDayCount = Math.max(...yieldDays.map(({ age }) => age)) + 1 - minAge;
  return {
    isMeasured: true,
    lessonYield: lessonCount / growth / getMeanSize(yieldDays),
    dailySize: getMeanSize(habitDays),
    studyDayCount,
    studyDayShare: Math.min(1, habitDays.length / Math.min(HABIT_WINDOW_DAYS, elapsedDayCount)),
  };
}

/**
 * Counts the lessons through the last kanji of `level`, with all that precede it, locked or not.
 * If that kanji is a part of a marked one, the path defers it. `needsLearnNext` is then true, and
 * the lessons are counted as if the level were queued.
 */
export function countLessonsToFinish(level: JlptLevel, options: StudyScope & LessonChoices) {
  const lessons = listLessonsToFinish(level, options);
  const lastLesson = lessons.at(-1);
  const needsLearnNext =
    lastLesson !== undefined &&
    !options.queuedIds?.includes(lastLesson.id) &&
    getPartsOfMarkedItems(options).has(lastLesson);
  if (!needsLearnNext) return { lessonCount: lessons.length, needsLearnNext };

  const levelItems = options.catalogue.items.filter(({ jlptLevel }) => jlptLevel === level);
  const queuedIds = levelItems.map(({ id }) => id);
  const queuedLessons = listLessonsToFinish(level, { ...options, queuedIds });
  return { lessonCount: queuedLessons.length, needsLearnNext };
}

function listLessonsToFinish(level: JlptLevel, options: StudyScope & LessonChoices) {
  const lessons = selectLessons(Infinity, { ...options, isLocked: () => false });
  return lessons.slice(0, lessons.map(({ jlptLevel }) => jlptLevel).lastIndexOf(level) + 1);
}

/** Returns the number of calendar days that `lessonCount` more lessons take. */
export function forecastDayCount(lessonCount: number, pace: Pace): number {
  const { lessonYield, dailySize, studyDayCount, studyDayShare } = pace;
  const finalValue = getLessonCurve(studyDayCount) + lessonCount / lessonYield / dailySize;
  const finalDayCount = Math.max(1, finalValue - CURVE_OFFSET) ** (1 / CURVE_EXPONENT);
  return Math.ceil((finalDayCount - studyDayCount) / studyDayShare);
}

/** Returns the smallest daily session that teaches `lessonCount` in time, or null if none does. */
export function findRequiredSize(lessonCount: number, dayCount: number, pace: Pace): number | null {
  const { lessonYield, studyDayCount } = pace;
  const growth = getLessonCurve(studyDayCount + dayCount) - getLessonCurve(studyDayCount);
  const size = Math.ceil(lessonCount / lessonYield / growth);
  return size <= MAX_DAILY_SIZE ? Math.max(MIN_DAILY_SIZE, size) : null;
}

/**
 * The shape of the lesson total. The first sessions are mostly lessons, which gives the offset, and
 * then reviews take a growing share of each, which gives an exponent below 1.
 */
function getLessonCurve(studyDayCount: number): number {
  return studyDayCount === 0 ? 0 : CURVE_OFFSET + studyDayCount ** CURVE_EXPONENT;
}

function getMeanSize(days: readonly { size: number }[]): number {
  return days.reduce((sum, { size }) => sum + size, 0) / days.length;
}
