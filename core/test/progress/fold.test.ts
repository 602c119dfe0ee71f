import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  applyLateReviews,
  applyReviews,
  createEmptyProgress,
  foldReviews,
  getLateKanjiIds,
  parseProgress,
  serializeProgress,
} from "../../src/progress/index.ts";
import { getTimeAfter, makeReview, reviewLogArbitrary } from "./fixtures.ts";

fc.configureGlobal({ seed: 1 });

describe("foldReviews", () => {
  test("gives one result for any arrival order", () => {
    const logsArbitrary = reviewLogArbitrary.chain((log) =>
      fc.tuple(fc.constant(log), fc.shuffledSubarray(log, { minLength: log.length })),
    );
    fc.assert(
      fc.property(logsArbitrary, ([log, shuffledLog]) => {
        expect(foldReviews(shuffledLog)).toEqual(foldReviews(log));
      }),
    );
  });

  test("counts a duplicated review once", () => {
    fc.assert(
      fc.property(reviewLogArbitrary, (log) => {
        expect(foldReviews([...log, ...log])).toEqual(foldReviews(log));
      }),
    );
  });

  test("sums activity by day and by session", () => {
    const [morningId, eveningId] = [randomUUID(), randomUUID()];
    const { days } = foldReviews([
      makeReview({ kanjiId: "一", sessionId: morningId, durationMs: 1000 }),
      makeReview({ kanjiId: "二", sessionId: morningId, durationMs: 2000 }),
      makeReview({ kanjiId: "三", sessionId: eveningId, durationMs: 3000 }),
      makeReview({ kind: "writing", durationMs: 4000 }),
      makeReview({ now: getTimeAfter(1) }),
    ]);
    expect([...days.values()][0]).toMatchObject({
      date: "2026-03-01",
      reviews: 4,
      xp: 38,
      durationMs: 10_000,
      sessions: [
        [expect.any(String), 3000],
        [expect.any(String), 3000],
      ],
    });
  });
});

describe("applyReviews", () => {
  test("step by step equals a full replay", () => {
    fc.assert(
      fc.property(reviewLogArbitrary, (inputs) => {
        const log = [];
        let progress = createEmptyProgress();
        // The timestamps are unsorted, as they are when the clock is changed between answers.
        for (const input of inputs) {
          const review = makeReview({ ...input, now: Date.parse(input.at) }, progress);
          log.push(review);
          progress = applyReviews(progress, [review]);
        }
        expect(progress).toEqual(foldReviews(log));
      }),
    );
  });

  test("equals a full replay or requests one, for reviews from other devices", () => {
    fc.assert(
      fc.property(reviewLogArbitrary, fc.nat(4), (log, lateCount) => {
        const progress = applyReviews(foldReviews(log.slice(lateCount)), log.slice(0, lateCount));
        expect([null, foldReviews(log)]).toContainEqual(progress);
      }),
    );
  });

  test("requests a replay for a review older than its item's last review", () => {
    const progress = foldReviews([makeReview({ now: getTimeAfter(1) })]);
    expect(applyReviews(progress, [makeReview()])).toBeNull();
  });

  test("needs no replay for an old review of another item", () => {
    const progress = foldReviews([makeReview({ now: getTimeAfter(1) })]);
    expect(applyReviews(progress, [makeReview({ kanjiId: "林" })]).totals.reviews).toBe(2);
  });

  test("does not mutate its input", () => {
    const progress = foldReviews([makeReview({ sessionId: randomUUID() })]);
    const expected = structuredClone(progress);
    const review = makeReview(
      { kind: "recall", result: "fail", sessionId: randomUUID() },
      progress,
    );
    applyReviews(progress, [review]);
    expect(progress).toEqual(expected);
  });
});

test("applyLateReviews equals a full replay, given the history of the late kanji alone", () => {
  fc.assert(
    fc.property(reviewLogArbitrary, fc.nat(4), (log, lateCount) => {
      const [reviews, appliedReviews] = [log.slice(0, lateCount), log.slice(lateCount)];
      const progress = foldReviews(appliedReviews);
      const lateKanjiIds = getLateKanjiIds(progress, reviews);
      const history = appliedReviews.filter(({ kanjiId }) => lateKanjiIds.has(kanjiId));
      expect(applyLateReviews(progress, reviews, history)).toEqual(foldReviews(log));
    }),
  );
});

describe("parseProgress", () => {
  test("restores what serializeProgress wrote", () => {
    fc.assert(
      fc.property(reviewLogArbitrary, (log) => {
        const progress = foldReviews(log);
        expect(parseProgress(serializeProgress(progress))).toEqual(progress);
      }),
    );
  });

  const snapshot = serializeProgress(foldReviews([makeReview()]));

  test.each([
    ["truncated text", snapshot.slice(0, -10)],
    ["another version", snapshot.replace(/"version":\d+/, '"version":0')],
    ["a missing table", snapshot.replace('"items"', '"other"')],
  ])("returns null for %s", (_description, text) => {
    expect(parseProgress(text)).toBeNull();
  });
});
