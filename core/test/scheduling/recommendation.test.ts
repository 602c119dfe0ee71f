import { describe, expect, test } from "vitest";

import { getRecommendedMode, isLongAbsence } from "../../src/scheduling/index.ts";
import { makeOptionsFromProbabilities, repeatValue } from "./fixtures.ts";

function getMode(weakCount, overrides = {}) {
  const probabilities = [
    ...repeatValue(Math.exp(-1.11), weakCount),
    ...repeatValue(Math.exp(-1.09), 30),
  ];
  return getRecommendedMode({
    ...makeOptionsFromProbabilities(probabilities, 20),
    isReturning: false,
    ...overrides,
  });
}

describe("getRecommendedMode", () => {
  test.each([
    [9, "standard"],
    [10, "strengthen"],
  ])("with %i weak items and 9 review slots is %s", (weakCount, expected) => {
    expect(getMode(weakCount)).toBe(expected);
  });

  test("is standard for a returning learner", () => {
    expect(getMode(100, { isReturning: true })).toBe("standard");
  });

  test("is standard when picks take every slot", () => {
    const pickedIds = Array.from({ length: 15 }, (_, index) => `unseen-${index}`);
    expect(getMode(100, { pickedIds })).toBe("standard");
  });

  test("does not count locked items", () => {
    expect(getMode(10, { isLocked: ({ id }) => id === "learned-0" })).toBe("standard");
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
