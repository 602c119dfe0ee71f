import type { Goal } from "../contract/sets.ts";
import { MAX_DAILY_SIZE, MIN_DAILY_SIZE } from "../contract/settings.ts";
import type { Calendar } from "../progress/calendar.ts";
import { getEpochDay } from "../progress/dates.ts";
import type { ItemStates, LocalDate } from "../progress/types.ts";

// Fitted to the simulated learners of bench/scheduling. See getLessonCurve.
const CURVE_EXPONENT = 0.82;
const CURVE_OFFSET = 4;
const FIRST_DAY_VALUE = CURVE_OFFSET + 1;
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
  // A mark sets `learnedOn` too, but is no lesson.
  const lessonDates = [...itemStates.values()].flatMap(
    (state) => (state.stateBeforeMark ?? state).learnedOn ?? [],
  );
  const lessonCount = lessonDates.filter((date) => getAge(date) < YIELD_WINDOW_DAYS).length;

  if (yieldDays.length < MIN_STUDY_DAYS || habitDays.length === 0 || lessonCount === 0) {
    return getTypicalPace(lessonDates.length, dailySize);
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

/** Returns the pace of a typical daily learner who has had `lessonCount` lessons. */
function getTypicalPace(lessonCount: number, dailySize: number): Pace {
  const lessonYield = TYPICAL_LESSON_YIELD;
  const studyDayCount = invertLessonCurve(lessonCount / lessonYield / dailySize);
  return { isMeasured: false, lessonYield, dailySize, studyDayCount, studyDayShare: 1 };
}

/** Returns the number of calendar days that `lessonCount` more lessons take. */
export function forecastDayCount(lessonCount: number, pace: Pace): number {
  const { lessonYield, dailySize, studyDayCount, studyDayShare } = pace;
  const finalValue = getLessonCurve(studyDayCount) + lessonCount / lessonYield / dailySize;
  return Math.ceil((invertLessonCurve(finalValue) - studyDayCount) / studyDayShare);
}

/** Returns the smallest daily session that teaches `lessonCount` in time, or null if none does. */
export function findRequiredSize(lessonCount: number, dayCount: number, pace: Pace): number | null {
  for (let size = MIN_DAILY_SIZE; size <= MAX_DAILY_SIZE; size++) {
    if (forecastDayCount(lessonCount, resizePace(pace, size)) <= dayCount) return size;
  }
  return null;
}

/**
 * Returns the pace of a session of `dailySize` on every day. The review load follows the lessons so
 * far, so the learner resumes from the day on which that size would have taught as many.
 */
export function resizePace(pace: Pace, dailySize: number): Pace {
  const curveValue = (getLessonCurve(pace.studyDayCount) * pace.dailySize) / dailySize;
  return { ...pace, dailySize, studyDayCount: invertLessonCurve(curveValue), studyDayShare: 1 };
}

/**
 * The shape of the lesson total. The first sessions are mostly lessons, which gives the offset, and
 * then reviews take a growing share of each, which gives an exponent below 1.
 */
function getLessonCurve(studyDayCount: number): number {
  if (studyDayCount < 1) return studyDayCount * FIRST_DAY_VALUE;
  return CURVE_OFFSET + studyDayCount ** CURVE_EXPONENT;
}

function invertLessonCurve(curveValue: number): number {
  if (curveValue < FIRST_DAY_VALUE) return curveValue / FIRST_DAY_VALUE;
  return (curveValue - CURVE_OFFSET) ** (1 / CURVE_EXPONENT);
}

function getMeanSize(days: readonly { size: number }[]): number {
  return days.reduce((sum, { size }) => sum + size, 0) / days.length;
}
