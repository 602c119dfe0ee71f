import fc from "fast-check";

import { createUnseenState } from "../../src/progress/grading.ts";
import { MS_PER_DAY } from "../../src/progress/index.ts";
import { getStageAndMastery } from "../../src/progress/meaning.ts";
import { createSeededRandom } from "../../src/random.ts";

export const NOW = Date.parse("2026-03-01T12:00:00Z");
export const TODAY = "2026-03-01";

/** Creates a catalogue whose path is the order of `definitions`. */
function makeCatalogue(definitions) {
  const items = definitions.map((definition, index) => ({
    componentIds: [],
    aliases: [],
    tier: "free",
    isRadical: false,
    hasFontGlyph: true,
    pathOrder: index + 1,
    ...definition,
  }));
  return { items, itemsById: new Map(items.map((item) => [item.id, item])) };
}

export const SMALL_CATALOGUE = makeCatalogue([
  { id: "一" },
  { id: "亻", isRadical: true },
  { id: "木" },
  { id: "本", componentIds: ["木", "一"] },
  { id: "休", componentIds: ["亻", "木"] },
  { id: "体", componentIds: ["亻", "本"] },
  { id: "林", componentIds: ["木"], tier: "paid" },
  { id: "𠮟", aliases: ["叱"], tier: "paid" },
]);

export function makeState(kanjiId, stability, elapsedDays, overrides = {}) {
  const lastReviewedAt = NOW - elapsedDays * MS_PER_DAY;
  return {
    ...createUnseenState(kanjiId),
    ...getStageAndMastery({ stability, lastReviewedAt }),
    stability,
    lastReviewedAt,
    ...overrides,
  };
}

/** Creates a writing that was traced on an earlier day. */
export function makeWriting(stability, elapsedDays, overrides = {}) {
  const lastReviewedAt = NOW - elapsedDays * MS_PER_DAY;
  return {
    stability,
    lastReviewedAt,
    lapses: 0,
    consecutivePasses: 0,
    tracedOn: "2026-01-01",
    ...overrides,
  };
}

export function makeOptions(catalogue, states = [], overrides = {}) {
  return {
    catalogue,
    itemStates: new Map(states.map((state) => [state.kanjiId, state])),
    isLocked: ({ tier }) => tier === "paid",
    dailySize: 15,
    writingEnabled: false,
    guideAlwaysShown: false,
    now: NOW,
    today: TODAY,
    random: createSeededRandom(1),
    ...overrides,
  };
}

/** Creates options with an item "learned-N" for each probability, then items "unseen-N". */
export function makeOptionsFromProbabilities(probabilities, unseenCount, overrides = {}) {
  const states = probabilities.map((probability, index) =>
    makeState(`learned-${index}`, 2, -2 * Math.log(probability)),
  );
  const catalogue = makeCatalogue([
    ...states.map(({ kanjiId }) => ({ id: kanjiId })),
    ...Array.from({ length: unseenCount }, (_, index) => ({ id: `unseen-${index}` })),
  ]);
  return makeOptions(catalogue, states, overrides);
}

export function repeatValue(value, count) {
  return Array(count).fill(value);
}

export function getCardIds(cards, kind) {
  return cards.filter((card) => !kind || card.kind === kind).map(({ kanjiId }) => kanjiId);
}

const itemArbitrary = fc.record({
  componentSeeds: fc.array(fc.nat(), { maxLength: 3 }),
  tier: fc.constantFrom("free", "free", "free", "paid"),
  memory: fc.option(
    fc
      .record({
        stability: fc.integer({ min: 1, max: 7300 }).map((halfDays) => halfDays / 2),
        lapses: fc.nat(1),
        needsRecall: fc.boolean(),
        writing: fc.constantFrom(null, makeWriting(2, 1), makeWriting(0.8, 3, { lapses: 1 })),
        // Negative values model a clock that was set back.
        elapsedDays: fc.integer({ min: -4000, max: 4000 }),
      })
      // Only a lapse takes the stability below a lesson's.
      .filter(({ stability, lapses }) => stability >= 2 || lapses > 0),
    { freq: 2 },
  ),
});

/** Any acyclic catalogue, with any progress, settings and picks. */
export const sessionOptionsArbitrary = fc
  .record({
    items: fc.array(itemArbitrary, { maxLength: 120, size: "max" }),
    dailySize: fc.integer({ min: 5, max: 50 }),
    writingEnabled: fc.boolean(),
    pickedIds: fc.array(fc.nat(130).map(String), { maxLength: 3 }),
    seed: fc.integer(),
  })
  .map(({ items, seed, ...settings }) => {
    const definitions = items.map(({ componentSeeds, tier }, index) => ({
      id: String(index),
      tier,
      componentIds: index === 0 ? [] : componentSeeds.map((value) => String(value % index)),
    }));
    const states = items.flatMap(({ memory }, index) =>
      memory
        ? [
            makeState(String(index), memory.stability, memory.elapsedDays, {
              lapses: memory.lapses,
              needsRecall: memory.needsRecall,
              writing: memory.writing,
            }),
          ]
        : [],
    );
    const random = createSeededRandom(seed);
    return makeOptions(makeCatalogue(definitions), states, { ...settings, random });
  });
