import { expect, test } from "vitest";

import { formatCount, formatDuration, formatTimeAgo } from "@/services/format";

test.each([
  [0, "0 s"],
  [59_600, "1 min"],
  [150_000, "2.5 min"],
  [3_599_000, "1 h"],
  [5_400_000, "1.5 h"],
  [4_320_000_000, "1,200 h"],
])("formatDuration(%i) is %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [0, "0 days"],
  [1, "1 day"],
  [1_234_567, "1,234,567 days"],
])("formatCount(%i) is %s", (count, expected) => {
  expect(formatCount(count, "day")).toBe(expected);
});

test.each([
  [-5_000_000, "just now"],
  [59_999, "just now"],
  [60_000, "1 minute ago"],
  [7_200_000, "2 hours ago"],
  [86_400_000, "1 day ago"],
])("%i ms in the past is %j", (elapsedMs, expectedText) => {
  expect(formatTimeAgo(elapsedMs)).toBe(expectedText);
});
