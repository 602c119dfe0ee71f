import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { MS_PER_DAY } from "../../src/progress/index.ts";
import { buildSession, getNextLesson } from "../../src/scheduling/index.ts";
import { getWeakness } from "../../src/scheduling/weakness.ts";
import {
  getCardIds,
  makeOptionsFromProbabilities,
  NOW,
  repeatValue,
  sessionOptionsArbitrary,
} from "./fixtures.ts";

fc.configureGlobal({ seed: 1, numRuns: 150 });

function assertForEverySession(mode, assertCards) {
  fc.assert(
    fc.property(sessionOptionsArbitrary, (options) => {
      assertCards(buildSession(mode, options), options);
    }),
  );
}

describe.each(["standard", "strengthen"])("every %s session", (mode) => {
  test("holds no item twice", () => {
    assertForEverySession(mode, (cards) => {
      expect(new Set(getCardIds(cards)).size).toBe(cards.length);
    });
  });

  test("holds no locked item", () => {
    assertForEverySession(mode, (cards, { catalogue }) => {
      const tiers = getCardIds(cards).map((id) => catalogue.itemsById.get(id).tier);
      expect(tiers).not.toContain("paid");
    });
  });

  test("teaches only unseen items and reviews only learned ones", () => {
    assertForEverySession(mode, (cards, { itemStates }) => {
      const unseenIds = getCardIds(cards).filter((id) => !itemStates.has(id));
      expect(getCardIds(cards, "lesson")).toEqual(unseenIds);
    });
  });

  test("has no lesson before the lessons of its parts", () => {
    assertForEverySession(mode, (cards, { catalogue, itemStates }) => {
      const learnedIds = new Set(itemStates.keys());
      for (const id of getCardIds(cards, "lesson")) {
        const { componentIds } = catalogue.itemsById.get(id);
        expect(componentIds.filter((componentId) => !learnedIds.has(componentId))).toEqual([]);
        learnedIds.add(id);
      }
    });
  });

  test("gives writing at most a third of the review cards", () => {
    assertForEverySession(mode, (cards) => {
      expect(2 * getCardIds(cards, "writing").length).toBeLessThanOrEqual(
        getCardIds(cards, "recall").length,
      );
    });
  });

  test("asks no item for writing while it needs a recall", () => {
    assertForEverySession(mode, (cards, { itemStates }) => {
      expect(getCardIds(cards, "writing").filter((id) => itemStates.get(id).needsRecall)).toEqual(
        [],
      );
    });
  });

  test("holds dailySize cards after any absence or clock change", () => {
    const settingsArbitrary = fc.record({
      dailySize: fc.integer({ min: 5, max: 50 }),
      writingEnabled: fc.boolean(),
      now: fc.integer({ min: -20_000, max: 100_000 }).map((days) => NOW + days * MS_PER_DAY),
    });
    fc.assert(
      fc.property(settingsArbitrary, fc.nat(60), (settings, unseenCount) => {
        const options = makeOptionsFromProbabilities(repeatValue(1, 60), unseenCount, settings);
        expect(buildSession(mode, options)).toHaveLength(settings.dailySize);
      }),
    );
  });
});

test("a strengthen session without writing reviews the weakest items", () => {
  fc.assert(
    fc.property(sessionOptionsArbitrary, (options) => {
      const { catalogue, itemStates } = options;
      const cards = buildSession("strengthen", { ...options, writingEnabled: false });
      const getSortedWeaknesses = (ids) =>
        ids.map((id) => getWeakness(itemStates.get(id), NOW)).sort((a, b) => b - a);
      const freeIds = [...itemStates.keys()].filter(
        (id) => catalogue.itemsById.get(id).tier === "free",
      );
      const recallIds = getCardIds(cards, "recall");
      expect(getSortedWeaknesses(recallIds)).toEqual(
        getSortedWeaknesses(freeIds).slice(0, recallIds.length),
      );
    }),
  );
});

test("a strengthen session has a lesson while any is left", () => {
  assertForEverySession("strengthen", (cards, options) => {
    expect(getCardIds(cards, "lesson")[0]).toBe(getNextLesson(options)?.id);
  });
});

describe("draws follow 1 − p", () => {
  const TRIAL_COUNT = 20_000;

  /** Enumerates the probability that `targetIndex` is among `drawCount` successive draws. */
  function getInclusionProbability(weights, targetIndex, drawCount) {
    if (drawCount === 0) return 0;
    const totalWeight = weights.reduce((sum, weight) => sum + weight);
    return weights.reduce((sum, weight, index) => {
      const conditionalProbability =
        index === targetIndex
          ? 1
          : getInclusionProbability(weights.with(index, 0), targetIndex, drawCount - 1);
      return sum + (weight / totalWeight) * conditionalProbability;
    }, 0);
  }

  test.each([
    ["due items", [0.05, 0.2, 0.4, 0.6, 0.7, 0.84], 10, 3],
    ["practice items", [0.86, 0.88, 0.9, 0.93, 0.96, 0.98, 0.99], 0, 5],
  ])("among %s", (_description, probabilities, unseenCount, drawCount) => {
    const options = makeOptionsFromProbabilities(probabilities, unseenCount, { dailySize: 5 });
    const pickedIds = repeatValue("standard", TRIAL_COUNT).flatMap((mode) =>
      getCardIds(buildSession(mode, options), "recall"),
    );

    const weights = probabilities.map((probability) => 1 - probability);
    for (const index of weights.keys()) {
      const frequency = pickedIds.filter((id) => id === `learned-${index}`).length / TRIAL_COUNT;
      const expected = getInclusionProbability(weights, index, drawCount);
      expect(Math.abs(frequency - expected)).toBeLessThan(0.012);
    }
  });
});
