import { DUE_PROBABILITY } from "../progress/memory.ts";
import { getReviewCandidates, type ReviewCandidate } from "./candidates.ts";
import { selectLessons } from "./lessons.ts";
import { interleaveEvenly, sampleWeighted, selectLowest, shuffleValues } from "./sampling.ts";
import type { SessionCard, SessionMode, SessionOptions } from "./types.ts";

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
  const candidates = getReviewCandidates(options, now);
  const dueCandidates = candidates.filter(isDue);

  const reservedSlotCount = Math.min(dueCandidates.length, Math.floor(REVIEW_SHARE * dailySize));
  const lessons = selectLessons(options, dailySize - reservedSlotCount, priorityIds);

  // Greater than `reservedSlotCount` only when lessons have run out.
  const reviewSlotCount = dailySize - lessons.length;
  const reviews = sampleWeighted(dueCandidates, reviewSlotCount, getWeight, random);
  if (reviews.length < reviewSlotCount) {
    const others = candidates.filter((candidate) => !isDue(candidate));
    reviews.push(...sampleWeighted(others, reviewSlotCount - reviews.length, getWeight, random));
  }

  return interleaveEvenly(
    createReviewCards(reviews, getWritingSlotCount(reviews.length + lessons.length, options)),
    lessons.map(({ id }): SessionCard => ({ kanjiId: id, kind: "lesson" })),
  );
}

function buildStrengthenSession(options: SessionOptions): SessionCard[] {
  const { dailySize, now, random } = options;
  const candidates = getReviewCandidates(options, now);
  const weakest = selectLowest(candidates, dailySize, ({ probability }) => probability);
  // In their original order, items that were learned together would cue each other.
  const reviews = shuffleValues(weakest, random);
  return createReviewCards(reviews, getWritingSlotCount(reviews.length, options));
}

function isDue({ probability }: ReviewCandidate): boolean {
  return probability < DUE_PROBABILITY;
}

function getWeight({ probability }: ReviewCandidate): number {
  return 1 - probability;
}

function getWritingSlotCount(slotCount: number, { writingEnabled }: SessionOptions): number {
  return writingEnabled ? Math.floor(WRITING_SHARE * slotCount) : 0;
}

function createReviewCards(reviews: ReviewCandidate[], writingSlotCount: number): SessionCard[] {
  // Among equally written items the weaker ones keep their recall cards.
  const writings = [...reviews]
    .sort((a, b) => a.state.writingPasses - b.state.writingPasses || b.probability - a.probability)
    .slice(0, writingSlotCount);
  const recalls = reviews.filter((candidate) => !writings.includes(candidate));
  return interleaveEvenly<SessionCard>(
    recalls.map(({ state }) => ({ kanjiId: state.kanjiId, kind: "recall" })),
    writings.map(({ state }) => ({ kanjiId: state.kanjiId, kind: "writing" })),
  );
}
