import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { getCatalogueIndex, getDateOfEpochDay, getEpochDay } from "../../src/index.ts";
import { findRequiredSize, resizePace } from "../../src/sets/forecast.ts";
import {
  countLessonsToFinish,
  forecastDayCount,
  getGoalOutlook,
  measurePace,
} from "../../src/sets/index.ts";
import { makeOptions, makeState, TODAY } from "../scheduling/fixtures.ts";

const getDateAfter = (dayCount) => getDateOfEpochDay(getEpochDay(TODAY) + dayCount);

/** Creates a history of 15 reviews and 3 lessons on each of the days that are `ages` days old. */
function makeHistory(ages) {
  const dates = ages.map((age) => getDateAfter(-age));
  const states = dates.flatMap((learnedOn) => Array(3).fill({ learnedOn, stateBeforeMark: null }));
  return {
    today: TODAY,
    dailySize: 15,
    activityByDate: new Map(dates.map((date) => [date, { reviews: 15 }])),
    itemStates: new Map(states.entries()),
  };
}

const listAges = (count, step = 1, start = 0) =>
  Array.from({ length: count }, (_, index) => start + index * step);
const DAILY_HISTORY = makeHistory(listAges(60));
const DAILY_PACE = measurePace(DAILY_HISTORY);

describe("measurePace", () => {
  test.each([
    ["a new learner", []],
    ["a learner in their first week", listAges(6)],
    ["a learner who has been away for a month", listAges(60, 1, 30)],
  ])("assumes a typical pace for %s", (_description, ages) => {
    const pace = measurePace(makeHistory(ages));
    expect(pace.isMeasured).toBe(false);
    expect(forecastDayCount(172, pace)).toSatisfy((dayCount) => dayCount > 30 && dayCount < 120);
  });

  test("study on every other day doubles the forecast", () => {
    const pace = measurePace(makeHistory(listAges(60, 2)));
    expect(forecastDayCount(500, pace) / forecastDayCount(500, DAILY_PACE)).toBeCloseTo(2, 1);
  });

  test("today is not a missed day", () => {
    expect(measurePace(makeHistory(listAges(60, 1, 1)))).toEqual(DAILY_PACE);
  });

  test("marks are not lessons", () => {
    const marked = { learnedOn: TODAY, stateBeforeMark: { learnedOn: null } };
    const itemStates = new Map(DAILY_HISTORY.itemStates).set("marked", marked);
    expect(measurePace({ ...DAILY_HISTORY, itemStates })).toEqual(DAILY_PACE);
  });

  test("a size that was raised after the baseline does not count earlier practice as sessions", () => {
    const dates = [...DAILY_HISTORY.activityByDate.keys()];
    const activityByDate = new Map(dates.map((date) => [date, { reviews: 40 }]));
    const baseline = { endDate: TODAY, dailySize: 15 };
    expect(measurePace({ ...DAILY_HISTORY, activityByDate, baseline, dailySize: 30 })).toEqual(
      DAILY_PACE,
    );
  });
});

describe("countLessonsToFinish", () => {
  const catalogue = getCatalogueIndex();
  const levelItems = catalogue.items.filter(({ jlptLevel }) => jlptLevel === 3);

  test("includes everything earlier on the path, though it is locked", () => {
    expect(countLessonsToFinish(3, makeOptions(catalogue)).lessonCount).toBe(
      levelItems.at(-1).pathOrder,
    );
  });

  test("leaves out locked lessons that a free learner's sessions skip", () => {
    const queuedIds = levelItems.filter(({ tier }) => tier === "paid").map(({ id }) => id);
    expect(countLessonsToFinish(5, makeOptions(catalogue, [], { queuedIds }))).toEqual(
      countLessonsToFinish(5, makeOptions(catalogue)),
    );
  });

  test("is lower once the level is queued", () => {
    const options = makeOptions(catalogue, [], { queuedIds: levelItems.map(({ id }) => id) });
    expect(countLessonsToFinish(3, options).lessonCount).toBeLessThan(levelItems.at(-1).pathOrder);
  });
});

describe("a level that holds a part of a marked kanji", () => {
  const catalogue = getCatalogueIndex();
  const levelItems = catalogue.items.filter(({ jlptLevel }) => jlptLevel === 3);
  const markedStates = catalogue.items
    .filter(({ jlptLevel }) => jlptLevel > 3)
    .map(({ id }) => makeState(id, 30, 0, { stateBeforeMark: {} }));
  const options = makeOptions(catalogue, markedStates);
  const queuedOptions = { ...options, queuedIds: levelItems.map(({ id }) => id) };

  test("takes fewer lessons than without the marks", () => {
    expect(countLessonsToFinish(3, options).lessonCount).toBeLessThan(levelItems.at(-1).pathOrder);
  });

  test("needs to be queued", () => {
    expect(countLessonsToFinish(3, options).needsLearnNext).toBe(true);
    expect(countLessonsToFinish(3, queuedOptions).needsLearnNext).toBe(false);
  });

  test("keeps its lesson count once it is queued", () => {
    expect(countLessonsToFinish(3, queuedOptions).lessonCount).toBe(
      countLessonsToFinish(3, options).lessonCount,
    );
  });
});

test("resizing to the same size changes no forecast", () => {
  expect(forecastDayCount(500, resizePace(DAILY_PACE, 15))).toBe(forecastDayCount(500, DAILY_PACE));
});

test("twice the size takes less than half as long, because the review load stays", () => {
  const dayCount = forecastDayCount(500, resizePace(DAILY_PACE, 30));
  expect(dayCount).toBeLessThan(forecastDayCount(500, DAILY_PACE) / 2);
});

test("the required size is the smallest whose forecast meets the date", () => {
  const sizes = listAges(46, 1, 5);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2400 }), fc.nat(900), (lessonCount, dayCount) => {
      const isEnough = (dailySize) =>
        forecastDayCount(lessonCount, resizePace(DAILY_PACE, dailySize)) <= dayCount;
      expect(findRequiredSize(lessonCount, dayCount, DAILY_PACE)).toBe(
        sizes.find(isEnough) ?? null,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  [-1, "expired"],
  [0, "unreachable"],
  [20, "unreachable"],
  [100, "reachable"],
  [300, "on-track"],
])("a goal of 300 lessons in %i days is %s", (dayCount, status) => {
  const options = { today: TODAY, lessonCount: 300, pace: DAILY_PACE };
  expect(getGoalOutlook(getDateAfter(dayCount), options).status).toBe(status);
});

test("in the first week, a learner who takes the advised size is on track", () => {
  fc.assert(
    fc.property(fc.nat(6), fc.integer({ min: 30, max: 200 }), (studyDayCount, dayCount) => {
      const lessons = Array(15 * studyDayCount).fill({ learnedOn: TODAY, stateBeforeMark: null });
      const history = {
        ...makeHistory(listAges(studyDayCount)),
        itemStates: new Map(lessons.entries()),
      };
      const dailySize = findRequiredSize(400, dayCount, measurePace(history));
      fc.pre(dailySize > history.dailySize);
      expect(forecastDayCount(400, measurePace({ ...history, dailySize }))).toBeLessThanOrEqual(
        dayCount,
      );
    }),
    { seed: 1 },
  );
});

test("in the first week, a lesson never makes the forecast later", () => {
  const dayCounts = listAges(100).map((lessonCount) => {
    const lessons = Array(lessonCount).fill({ learnedOn: TODAY, stateBeforeMark: null });
    const pace = measurePace({ ...makeHistory([0]), itemStates: new Map(lessons.entries()) });
    return forecastDayCount(172 - lessonCount, pace);
  });
  expect(dayCounts).toEqual(dayCounts.toSorted((a, b) => b - a));
});
