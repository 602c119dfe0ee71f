import { describe, expect, test } from "vitest";

import { getRecommendedMode, isLongAbsence } from "../../src/scheduling/index.ts";
import { makeOptionsFromProbabilities, repeatValue } from "./fixtures.ts";

function getMode(weakCount, overrides = {}) {
  const probabilities = [...repeatValue(0.24, weakCount), ...repeatValue(0.26, 30)];
  return getRecommendedMode({
    ...makeOptionsFromProbabilities(probabilities, 20),
    isReturning: false,
    consecutiveStrengthenCount: 0,
    ...overrides,
  });
}

describe("getRecommendedMode", () => {
  test.each([
    [14, "standard"],
    [15, "strengthen"],
  ])("with %i items below 0.25 and dailySize 15 is %s", (weakCount, expected) => {
    expect(getMode(weakCount)).toBe(expected);
  });

  test.each([
    [5, "strengthen"],
    [6, "standard"],
  ])("after %i strengthen sessions in a row is %s", (consecutiveStrengthenCount, expected) => {
    expect(getMode(100, { consecutiveStrengthenCount })).toBe(expected);
  });

  test("is standard for a returning learner", () => {
    expect(getMode(100, { isReturning: true })).toBe("standard");
  });

  test("does not count locked items", () => {
    expect(getMode(15, { isLocked: ({ id }) => id === "learned-0" })).toBe("standard");
  });
});

describe("isLongAbsence on 2026-03-01", () => {
  test.each([
    [null, false],
    ["2026-02-27", false],
    ["2026-02-26", true],
    ["2026-03-02", false],
  ])("for lastActiveDate %s is %s", (lastActiveDate, expected) => {
    expect(isLongAbsence(lastActiveDate, "2026-03-01")).toBe(expected);
  });
});
