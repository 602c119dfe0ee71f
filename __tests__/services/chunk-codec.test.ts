import { REVIEW_KINDS, REVIEW_RESULTS } from "@sumizora/core";
import fc from "fast-check";
import { expect, test } from "vitest";

import { decodeChunk, encodeChunk } from "@/services/reviews/chunk-codec";

import { createHistory } from "./support/reviews";

const isoDateTime = fc
  .date({ min: new Date("0002-01-01"), max: new Date("9998-12-31"), noInvalidDate: true })
  .map((date) => date.toISOString());

const review = fc.record({
  id: fc.uuid(),
  kanjiId: fc.string({ unit: fc.constantFrom(...'休𠮟,\n"\\-'), minLength: 1 }),
  kind: fc.constantFrom(...REVIEW_KINDS),
  result: fc.constantFrom(...REVIEW_RESULTS),
  durationMs: fc.nat(86_400_000),
  xp: fc.nat(100),
  at: isoDateTime,
  day: fc.constantFrom("2026-03-09", "2026-03-10"),
  order: fc.maxSafeInteger(),
  sessionId: fc.oneof(fc.uuid(), fc.constantFrom(null, "00000000-0000-4000-8000-000000000000")),
});

test("decoding returns the encoded reviews", () => {
  fc.assert(
    fc.property(fc.array(review, { minLength: 1 }), (reviews) => {
      expect(decodeChunk(encodeChunk(reviews))).toEqual(reviews);
    }),
    { seed: 8, numRuns: 300 },
  );
});

test("a change to any one character is detected", () => {
  const text = encodeChunk(createHistory(5));
  for (let index = 0; index < text.length; index++) {
    const replacement = text[index] === "1" ? "2" : "1";
    expect(decodeChunk(text.slice(0, index) + replacement + text.slice(index + 1))).toBeUndefined();
  }
});

test("a review takes at most 45 characters", () => {
  expect(encodeChunk(createHistory(250)).length / 250).toBeLessThanOrEqual(45);
});
