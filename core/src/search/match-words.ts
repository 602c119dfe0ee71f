import { parseWordEntry, readEntry } from "./entries.ts";
import { matchTerms } from "./match-terms.ts";
import { LATIN } from "./normalize.ts";
import { spellInKana, toReadingKey } from "./reading-key.ts";
import type { ResultList } from "./result-list.ts";
import type { SearchIndex } from "./search-index.ts";
import { collectKeys, COST_UNIT } from "./term-table.ts";
import { FUNCTION_WORDS } from "./words/function-words.ts";
import { getKanaSpellingCost, type Token } from "./words/lattice.ts";
import { tokenize } from "./words/tokenize.ts";
import type { LexiconEntry } from "./words/types.ts";

/** English and romaji words whose homophones would outrank the rest of a phrase. */
const STOP_WORDS: ReadonlySet<string> = new Set(
  `a an the i i'm im me my you your you're he she it it's its we they his her our their this that is
   am are was were be do does did don't can will would have has very so some of for in on at by with
   and or mr mrs ms mt mount wa ga o wo ni de to no e ka mo ne yo na da desu deshita janai kudasai
   gozaimasu gozaimashita san chan kun sama`.split(/\s+/),
);

/** The cost of the rarest word's reading. */
const MAX_WORD_COST = 300;
const MAX_CERTAIN_COST = 160;
/** A sentence may end in a word that is half typed. */
const MAX_UNKNOWN_SHARE = 0.2;
const HALF_TYPED_SYLLABLE = /[^aiueon']y?$/;

interface WordPostings {
  word: string;
  postings: number[];
}

/**
 * Returns the matches of each word of a phrase, or none unless most of its words have some. Half is
 * enough if one is a common word: "tokyo skytree".
 */
export function matchEachWord(index: SearchIndex, text: string): WordPostings[] {
  const allWords = [...new Set(text.split(" "))];
  const contentWords = allWords.filter(
    (word) => !STOP_WORDS.has(word) && !FUNCTION_WORDS.has(word) && !/^\d/.test(word),
  );
  const words = contentWords.length > 0 ? contentWords : allWords;
  const matches = words.flatMap((word) => {
    const { exact, approximate, corrected } = matchTerms(index, word);
    const postings = exact.length > 0 ? exact : [...approximate, ...corrected];
    const isCertain =
      exact.length > 0 && Math.min(...exact) < MAX_CERTAIN_COST * COST_UNIT && word.length > 2;
    return postings.length > 0 ? { word, postings, isCertain } : [];
  });
  const minMatchCount = (words.length + (matches.some((match) => match.isCertain) ? 0 : 1)) / 2;
  return matches.length >= minMatchCount ? matches : [];
}

/** Adds what all the words agree on, as in "mizu water", then the best match of each in order. */
export function addBestMatches(
  list: ResultList,
  index: SearchIndex,
  matches: readonly WordPostings[],
): void {
  const listItems = (posting: number) => readEntry(index.entries, posting).itemIndexes;
  const itemSets = matches.map(({ postings }) => new Set(postings.flatMap(listItems)));
  const isShared = (posting: number) => {
    const items = listItems(posting);
    return items.length > 0 && items.every((item) => itemSets.every((set) => set.has(item)));
  };
  for (const { word, postings } of matches) list.addPostings(postings.filter(isShared), word);
  for (const { word, postings } of matches) {
    // When the best match is a kanji's reading, this takes the word that has that reading too.
    const bestItems = listItems(Math.min(...postings)).join();
    list.addPostings(
      postings.filter((posting) => listItems(posting).join() === bestItems),
      word,
    );
  }
}

/** Returns the index's words that are read as `kana`. */
function lookUpReading(index: SearchIndex, kana: string): LexiconEntry[] {
  const postings: number[] = [];
  collectKeys(index.readings, [toReadingKey(kana)], 0, postings);
  return postings.flatMap((posting) => {
    const { kind, text, wordClass, isUsuallyKana } = readEntry(index.entries, posting);
    const headword = parseWordEntry(text);
    // A loose spelling, such as a long vowel typed short, has another length.
    if (kind !== "word" || headword.reading.length !== kana.length) return [];
    const cost = getKanaSpellingCost(kana, posting / COST_UNIT / MAX_WORD_COST, isUsuallyKana);
    return { ...headword, text: isUsuallyKana ? headword.reading : headword.text, wordClass, cost };
  });
}

/** Splits normalized kana or romaji into words. Returns none if too much of it is unknown. */
export function tokenizeReading(index: SearchIndex, text: string): Token[] {
  const kana = LATIN.test(text)
    ? spellInKana(toReadingKey(text).replace(HALF_TYPED_SYLLABLE, ""))
    : text;
  const tokens = tokenize(kana, (word) => lookUpReading(index, word), []);
  const unknownCount = tokens.filter((token) => token.type === "unknown").length;
  return unknownCount > MAX_UNKNOWN_SHARE * kana.length ? [] : tokens;
}
