import { DUE_PROBABILITY, getDecay, getRecallProbability, isDue } from "../progress/memory.ts";
import type { ItemState } from "../progress/types.ts";
import { selectLessons } from "./lessons.ts";
import { interleaveEvenly, sampleWeighted, selectLowest, shuffleValues } from "./sampling.ts";
import type { SessionCard, SessionMode, SessionOptions } from "./types.ts";
import { getWeakness } from "./weakness.ts";

const REVIEW_SHARE = 0.6;
const WRITING_SHARE = 0.2;

/** Returns at most `dailySize` cards, each for a different unlocked item. */
export function buildSession(mode: SessionMode, options: SessionOptions): SessionCard[] {
  return mode === "standard" ? buildStandardSession(options) : buildStrengthenSession(options);
}

/** Returns a recall card for each of `kanjiIds`, then a writing card for each if writing is on. */
export function buildPracticeRound(
  kanjiIds: readonly string[],
  { writingEnabled, random }: Pick<SessionOptions, "writingEnabled" | "random">,
): SessionCard[] {
  const kinds: SessionCard["kind"][] = writingEnabled ? ["recall", "writing"] : ["recall"];
  return kinds.flatMap((kind) =>
    shuffleValues(kanjiIds, random).map((kanjiId) => ({ kanjiId, kind })),
  );
}

function buildStandardSession(options: SessionOptions): SessionCard[] {
  const { dailySize, priorityIds, now, random } = options;
  const learnedStates = getLearnedStates(options);
  const dueStates = learnedStates.filter((state) => isDue(state, now));
  const getWeight = (state: ItemState) => 1 - getRecallProbability(state, now);

  const reservedSlotCount = Math.min(dueStates.length, Math.floor(REVIEW_SHARE * dailySize));
  const lessons = selectLessons(dailySize - reservedSlotCount, options, priorityIds);

  // Greater than `reservedSlotCount` only when lessons have run out.
  const reviewSlotCount = dailySize - lessons.length;
  const reviews = sampleWeighted(dueStates, reviewSlotCount, getWeight, random);

  const emptySlotCount = reviewSlotCount - reviews.length;
  if (emptySlotCount > 0) {
    const practiceStates = learnedStates.filter((state) => !isDue(state, now));
    const getScaledWeight = (state: ItemState) => getWeight(state) / (1 - DUE_PROBABILITY);
    reviews.push(...sampleWeighted(practiceStates, emptySlotCount, getScaledWeight, random));
  }

  return interleaveEvenly(
    createReviewCards(reviews, reviews.length + lessons.length, options),
    lessons.map(({ id }): SessionCard => ({ kanjiId: id, kind: "lesson" })),
  );
}

function buildStrengthenSession(options: SessionOptions): SessionCard[] {
  const { dailySize, now, random } = options;
  const learnedStates = getLearnedStates(options);
  const weakestStates = selectLowest(learnedStates, dailySize, (state) => -getWeakness(state, now));
  // In their original order, items that were learned together would cue each other.
  const reviews = shuffleValues(weakestStates, random);
  return createReviewCards(reviews, reviews.length, options);
}

/** Returns the states of the unlocked, learned items, in path order. */
function getLearnedStates({ catalogue, itemStates, isLocked }: SessionOptions): ItemState[] {
  const states: ItemState[] = [];
  for (const item of catalogue.items) {
    const state = itemStates.get(item.id);
    if (state && state.stage !== "unseen" && !isLocked(item)) states.push(state);
  }
  return states;
}

function createReviewCards(
  reviews: readonly ItemState[],
  sessionSize: number,
  { writingEnabled, now }: SessionOptions,
): SessionCard[] {
  const writingSlotCount = writingEnabled ? Math.floor(WRITING_SHARE * sessionSize) : 0;
  const strongestFirst = [...reviews].sort(
    (a, b) => getDecay(a, now) - getDecay(b, now) || a.writingPasses - b.writingPasses,
  );
  // The weakest item comes last, or one whose writing never passes would never be recalled again.
  const writings = strongestFirst
    .slice(0, -1)
    .sort((a, b) => a.writingPasses - b.writingPasses)
    .concat(strongestFirst.slice(-1))
    .slice(0, writingSlotCount);
  const recalls = reviews.filter((state) => !writings.includes(state));
  return interleaveEvenly<SessionCard>(
    recalls.map(({ kanjiId }) => ({ kanjiId, kind: "recall" })),
    writings.map(({ kanjiId }) => ({ kanjiId, kind: "writing" })),
  );
}
