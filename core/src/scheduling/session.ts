import { DUE_PROBABILITY, getRecallProbability, isDue } from "../progress/memory.ts";
import type { ItemState } from "../progress/types.ts";
import type { SessionCard } from "./cards.ts";
import { planSession } from "./plan.ts";
import { interleaveEvenly, sampleWeighted, shuffleValues, sortByKey } from "./sampling.ts";
import type { SessionMode, SessionOptions } from "./types.ts";
import { getWeakness, isWeaknessOutlier } from "./weakness.ts";
import { createWritingCard, selectWritings } from "./writing.ts";

const WRITING_SHARE_OF_SESSION = 0.2;
const REVIEWS_PER_WRITING = 3;

const PRINT_MIN_STABILITY = 9;
const PRINT_PROBABILITY = 0.5;

/** Returns at most `dailySize` cards, each for a different unlocked item. */
export function buildSession(mode: SessionMode, options: SessionOptions): SessionCard[] {
  const { lessons, reviewCount, reviewableStates } = planSession(mode, options);

  const writingSlotCount = countWritingSlots(reviewCount, options);
  const writings = selectWritings(reviewableStates, writingSlotCount, options);
  const otherStates = reviewableStates.filter((state) => !writings.includes(state));
  const selectRecalls = mode === "standard" ? sampleByForgetting : selectWeakest;
  const recalls = selectRecalls(otherStates, reviewCount - writings.length, options);

  const recallCards = recalls.map((state) => createRecallCard(state, options));
  // A skipped writing card records nothing, so its item's meaning would otherwise never be asked.
  const writingSlotCards = writings.map((state) =>
    state.needsRecall || isWeaknessOutlier(state, otherStates, options.now)
      ? createRecallCard(state, options)
      : createWritingCard(state, options),
  );
  const lessonCards = lessons.map(({ id }): SessionCard => ({ kanjiId: id, kind: "lesson" }));
  return interleaveEvenly(interleaveEvenly(recallCards, writingSlotCards), lessonCards);
}

/** An older kanji sometimes appears in print type, which is the form that readers meet. */
export function createRecallCard(
  { kanjiId, stability }: ItemState,
  { catalogue, random }: SessionOptions,
): SessionCard {
  const item = catalogue.itemsById.get(kanjiId);
  const hasPrintForm = item !== undefined && item.hasFontGlyph && !item.isRadical;
  const isPrinted =
    hasPrintForm && stability >= PRINT_MIN_STABILITY && random() < PRINT_PROBABILITY;
  return { kanjiId, kind: "recall", isPrinted };
}

/** Shuffled, because items that were learned together would otherwise cue each other. */
function selectWeakest(
  states: readonly ItemState[],
  count: number,
  { now, random }: SessionOptions,
): ItemState[] {
  const sortedStates = sortByKey(states, (state) => -getWeakness(state, now));
  return shuffleValues(sortedStates.slice(0, count), random);
}

/** Draws due items with weight 1 − p, and then, if there are too few, the others. */
function sampleByForgetting(
  states: readonly ItemState[],
  count: number,
  { now, random }: SessionOptions,
): ItemState[] {
  const getWeight = (state: ItemState) => 1 - getRecallProbability(state, now);
  const dueStates = states.filter((state) => isDue(state, now));
  const sample = sampleWeighted(dueStates, count, getWeight, random);
  if (sample.length === count) return sample;

  const otherStates = states.filter((state) => !isDue(state, now));
  const getScaledWeight = (state: ItemState) => getWeight(state) / (1 - DUE_PROBABILITY);
  return [
    ...sample,
    ...sampleWeighted(otherStates, count - sample.length, getScaledWeight, random),
  ];
}

function countWritingSlots(reviewCount: number, { writingEnabled, dailySize }: SessionOptions) {
  if (!writingEnabled) return 0;
  return Math.floor(
    Math.min(WRITING_SHARE_OF_SESSION * dailySize, reviewCount / REVIEWS_PER_WRITING),
  );
}
