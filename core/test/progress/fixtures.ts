import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { REVIEW_KINDS, REVIEW_RESULTS } from "../../src/contract/reviews.ts";
import {
  createEmptyProgress,
  createReview,
  foldReviews,
  MS_PER_DAY,
} from "../../src/progress/index.ts";

export const START_TIME = Date.parse("2026-03-01T12:00:00Z");

export function getTimeAfter(dayCount) {
  return START_TIME + Math.round(dayCount * MS_PER_DAY);
}

/** Creates a passed lesson of 木 at START_TIME, unless `overrides` say otherwise. */
export function makeReview(overrides = {}, progress = createEmptyProgress()) {
  const defaults = {
    id: randomUUID(),
    kanjiId: "木",
    kind: "lesson",
    result: "pass",
    durationMs: 4000,
    sessionId: null,
    now: START_TIME,
    timeZone: "UTC",
  };
  return createReview({ ...defaults, ...overrides }, progress);
}

export function foldItem(reviews) {
  return foldReviews(reviews).itemStates.get("木");
}

const SESSION_IDS = [
  null,
  "0d3c1c52-5f0e-4b53-9d0c-6a1f4b1e7a01",
  "7b9e4f10-2c6d-4e8a-8f3b-0c5d9a2e6b02",
];

/** Logs over few items and timestamps, so that equal orders are common. */
export const reviewLogArbitrary = fc
  .uniqueArray(
    fc.record({
      id: fc.uuid(),
      kanjiId: fc.constantFrom("木", "林", "森"),
      kind: fc.constantFrom(...REVIEW_KINDS, "recall", "recall"),
      result: fc.constantFrom(...REVIEW_RESULTS),
      durationMs: fc.nat(20_000),
      sessionId: fc.constantFrom(...SESSION_IDS),
      remembered: fc.constantFrom(undefined, true, false),
      mistakenForId: fc.constantFrom(undefined, "本"),
      now: fc.nat(60).map((step) => getTimeAfter(step / 4)),
    }),
    { selector: ({ id }) => id, maxLength: 40, size: "max" },
  )
  .map((inputs) => inputs.map((input) => makeReview({ ...input, wordId: `${input.kanjiId}:き` })));
