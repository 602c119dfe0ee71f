import { REVIEW_KINDS, REVIEW_RESULTS } from "@sumizora/core";
import fc from "fast-check";
import { expect, test } from "vitest";

import { decodeChunk, decodeChunkSummary, encodeChunk } from "@/services/reviews/chunk-codec";

import { createHistory } from "./support/reviews";

const isoDateTime = fc
  .date({ min: new Date("0002-01-01"), max: new Date("9998-12-31"), noInvalidDate: true })
  .map((date) => date.toISOString());

const awkwardText = fc.string({ unit: fc.constantFrom(...'休𠮟,\n\t"\\-'), minLength: 1 });

const baseFields = fc.record({
  id: fc.uuid(),
  kanjiId: fc.oneof(awkwardText, fc.constant("休")),
  kind: fc.constantFrom(...REVIEW_KINDS, "listening"),
  result: fc.constantFrom(...REVIEW_RESULTS),
  durationMs: fc.nat(86_400_000),
  xp: fc.nat(100),
  at: isoDateTime,
  day: fc.constantFrom("2026-03-09", "2026-03-10"),
  order: fc.maxSafeInteger(),
  sessionId: fc.oneof(fc.uuid(), fc.constantFrom(null, "00000000-0000-4000-8000-000000000000")),
});

const extraFields = fc.record(
  {
    timeZone: fc.oneof(awkwardText, fc.constant("Asia/Tokyo")),
    wordId: awkwardText,
    remembered: fc.boolean(),
    unknownField: fc.json().map((text) => JSON.parse(text)),
  },
  { requiredKeys: [] },
);

const review = fc.tuple(baseFields, extraFields).map(([base, extra]) => ({ ...base, ...extra }));

test("decoding returns the encoded reviews", () => {
  fc.assert(
    fc.property(fc.array(review, { minLength: 1 }), (reviews) => {
      expect(decodeChunk(encodeChunk(reviews))).toEqual(reviews);
    }),
    { seed: 8, numRuns: 300 },
  );
});

test("decoding for some kanji returns exactly their reviews", () => {
  fc.assert(
    fc.property(fc.array(review, { minLength: 1 }), (reviews) => {
      const kanjiIds = ["休", reviews.at(-1).kanjiId];
      expect(decodeChunk(encodeChunk(reviews), kanjiIds)).toEqual(
        reviews.filter(({ kanjiId }) => kanjiIds.includes(kanjiId)),
      );
    }),
    { seed: 8, numRuns: 100 },
  );
});

test("a change to any one character is detected", () => {
  const text = encodeChunk(createHistory(5));
  for (let index = 0; index < text.length; index++) {
    const replacement = text[index] === "1" ? "2" : "1";
    const changedText = text.slice(0, index) + replacement + text.slice(index + 1);
    expect([decodeChunk(changedText), decodeChunkSummary(changedText)]).toContain(undefined);
  }
});

test("a review with a time zone takes at most 45 characters", () => {
  const reviews = createHistory(250).map((fields) => ({ ...fields, timeZone: "America/New_York" }));
  expect(encodeChunk(reviews).length / 250).toBeLessThanOrEqual(45);
});
