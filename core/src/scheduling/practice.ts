import { isDue } from "../progress/memory.ts";
import type { ItemState } from "../progress/types.ts";
import { hasTrickyWriting } from "../sets/tricky.ts";
import type { SessionCard } from "./cards.ts";
import { shuffleValues, sortByKey } from "./sampling.ts";
import { listReviewableStates } from "./scope.ts";
import { createRecallCard } from "./session.ts";
import { type SessionOptions, type Skill, SKILLS, type WordScope } from "./types.ts";
import { getPracticeRank } from "./weakness.ts";
import {
  createWordCards,
  isWordOpen,
  listDueAndNewWords,
  listOpenWordsWith,
  rankStudiedWords,
} from "./words.ts";
import { canWriteFromMemory, createWritingCard, isKanji, rankWritings } from "./writing.ts";

type PracticeOptions = SessionOptions & WordScope;
type PracticeScope = WordScope & Pick<SessionOptions, "today">;

/** Returns the learner's weakest items or words in `skill`. It teaches nothing new. */
export function buildPracticeSession(skill: Skill, options: PracticeOptions): SessionCard[] {
  const states = listReviewableStates(options);
  switch (skill) {
    case "meaning":
      return createMeaningCards(states, options);
    case "writing": {
      const tracedStates = states.filter((state) => canPractiseWriting(state, options));
      return createWritingCards(rankWritings(tracedStates, options), options);
    }
    case "reading":
      return createWordCards(rankStudiedWords(options).slice(0, options.dailySize), options);
  }
}

/** Practises the learned items among `kanjiIds`. Untraced kanji and new words take spare slots. */
export function buildSetPracticeSession(
  skill: Skill,
  kanjiIds: readonly string[],
  options: PracticeOptions,
): SessionCard[] {
  const idSet = new Set(kanjiIds);
  const states = listReviewableStates(options).filter(({ kanjiId }) => idSet.has(kanjiId));
  switch (skill) {
    case "meaning":
      return createMeaningCards(states, options);
    case "writing": {
      const kanjiStates = states.filter((state) => isKanji(state, options));
      return createWritingCards(rankSetWritings(kanjiStates, options), options);
    }
    case "reading": {
      const setOptions = { ...options, words: listOpenWordsWith(kanjiIds, options) };
      const words = new Set([...listDueAndNewWords(setOptions), ...rankStudiedWords(setOptions)]);
      return createWordCards([...words].slice(0, options.dailySize), options);
    }
  }
}

/** Returns the skills for which `buildPracticeSession` has a card. */
export function listPracticeSkills(scope: PracticeScope): Skill[] {
  const states = listReviewableStates(scope);
  const hasCards: Record<Skill, boolean> = {
    meaning: states.length > 0,
    writing: states.some((state) => canPractiseWriting(state, scope)),
    reading: scope.words.some((word) => scope.wordStates.has(word.id) && isWordOpen(word, scope)),
  };
  return SKILLS.filter((skill) => hasCards[skill]);
}

function canPractiseWriting(state: ItemState, scope: PracticeScope): boolean {
  return canWriteFromMemory(state, scope.today) && isKanji(state, scope);
}

/** A tricky writing leads only while it is due, so that repeated rounds reach the rest of the set. */
function rankSetWritings(states: readonly ItemState[], options: SessionOptions): ItemState[] {
  const hasPriority = (state: ItemState) =>
    hasTrickyWriting(state) && (!state.writing || isDue(state.writing, options.now));
  return sortByKey(rankWritings(states, options), (state) => (hasPriority(state) ? 0 : 1));
}

function createMeaningCards(states: readonly ItemState[], options: SessionOptions): SessionCard[] {
  const { dailySize, now, random } = options;
  const rankedStates = sortByKey(states, (state) => getPracticeRank(state, state.lastOrder, now));
  const cards = rankedStates.slice(0, dailySize).map((state) => createRecallCard(state, options));
  return shuffleValues(cards, random);
}

/** The card after a failed writing is a recall, so those items are checked first and written last. */
function createWritingCards(
  rankedStates: readonly ItemState[],
  options: SessionOptions,
): SessionCard[] {
  const weakestStates = rankedStates.slice(0, options.dailySize);
  const failedStates = weakestStates.filter(({ needsRecall }) => needsRecall);
  const otherStates = weakestStates.filter(({ needsRecall }) => !needsRecall);
  return [
    ...failedStates.map((state) => ({
      ...createRecallCard(state, options),
      role: "check" as const,
    })),
    ...[...otherStates, ...failedStates].map((state) => createWritingCard(state, options)),
  ];
}
