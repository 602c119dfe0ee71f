import type { Word } from "../catalogue/types.ts";
import { groupByKey } from "../group-by-key.ts";
import { isDue } from "../progress/memory.ts";
import type { SessionCard } from "./cards.ts";
import { shuffleValues, sortByKey } from "./sampling.ts";
import { canReviewItem, listIdsTaughtOn } from "./scope.ts";
import type { SessionOptions, StudyScope, WordScope } from "./types.ts";
import { getPracticeRank } from "./weakness.ts";

const WORD_ROUND_SIZE = 10;

type RoundOptions = WordScope & Pick<SessionOptions, "now">;

/** A word is open when all its kanji are learned and unlocked. */
export function isWordOpen({ kanjiIds }: Pick<Word, "kanjiIds">, scope: StudyScope): boolean {
  return kanjiIds.every((id) => canReviewItem(id, scope));
}

/** Returns the open words that contain any of `kanjiIds`, most useful first. */
export function listOpenWordsWith(kanjiIds: readonly string[], scope: WordScope): Word[] {
  const idSet = new Set(kanjiIds);
  return scope.words.filter(
    (word) => word.kanjiIds.some((id) => idSet.has(id)) && isWordOpen(word, scope),
  );
}

/** Returns the words that learning `kanjiIds` has opened. Compounds, the greater gain, come first. */
export function listGainedWords(kanjiIds: readonly string[], scope: WordScope): Word[] {
  const wordsByText = groupByKey(listOpenWordsWith(kanjiIds, scope), ({ text }) => text);
  // Of 一日's two readings, only the more useful one is listed.
  const words = [...wordsByText.values()].flatMap((homographs) => homographs.slice(0, 1));
  return sortByKey(words, (word) => (word.kanjiIds.length > 1 ? 0 : 1));
}

/** Returns the open words that have been shown before, in the order of `getPracticeRank`. */
export function rankStudiedWords(options: RoundOptions): Word[] {
  const entries = options.words.flatMap((word) => {
    const state = options.wordStates.get(word.id);
    if (!state || !isWordOpen(word, options)) return [];
    return { word, rank: getPracticeRank(state, state.lastOrder, options.now) };
  });
  return sortByKey(entries, ({ rank }) => rank).map(({ word }) => word);
}

/** Returns the due words, weakest first, and then the open words that have never been shown. */
export function listDueAndNewWords(options: RoundOptions): Word[] {
  const words = options.words.filter((word) => isWordDueOrNew(word, options));
  const newWords = words.filter(
    (word) => !options.wordStates.has(word.id) && isWordOpen(word, options),
  );
  return [...rankStudiedWords({ ...options, words }), ...newWords];
}

/** Returns the words of the round that a summary offers. Today's are the first of the new ones. */
export function selectRoundWords(options: RoundOptions & Pick<SessionOptions, "today">): Word[] {
  const gainedWords = listGainedWords(listIdsTaughtOn(options.today, options), options);
  const words = [...new Set([...gainedWords, ...options.words])];
  return listDueAndNewWords({ ...options, words }).slice(0, WORD_ROUND_SIZE);
}

export function buildWordRound(options: WordScope & SessionOptions): SessionCard[] {
  return createWordCards(selectRoundWords(options), options);
}

/** Studied words are asked first. A new word is shown, and then asked at the end. */
export function createWordCards(
  words: readonly Word[],
  { wordStates, random }: WordScope & SessionOptions,
): SessionCard[] {
  const studiedWords = words.filter(({ id }) => wordStates.has(id));
  const newWords = words.filter(({ id }) => !wordStates.has(id));
  return [
    ...shuffleValues(studiedWords, random).map((word) => createWordCard("word-recall", word)),
    ...newWords.map((word) => createWordCard("word-lesson", word)),
    ...newWords.map((word) => ({ ...createWordCard("word-recall", word), role: "check" as const })),
  ];
}

function isWordDueOrNew(word: Word, options: RoundOptions): boolean {
  const state = options.wordStates.get(word.id);
  return !state || isDue(state, options.now);
}

function createWordCard(kind: "word-lesson" | "word-recall", word: Word): SessionCard {
  const [kanjiId] = word.kanjiIds;
  if (kanjiId === undefined) throw new Error(`Word ${word.id} has no kanjiIds`);
  return { kind, kanjiId, wordId: word.id, kanjiIds: word.kanjiIds };
}
