import { formatRomaji } from "../catalogue/readings.ts";
import { combinePatterns } from "./combine-patterns.ts";
import { PENALTIES } from "./costs.ts";
import { DEGREE_SUFFIX, getBaseForms, INFLECTION_SUFFIX, toMeaningKey } from "./english.ts";
import { readEntry } from "./entries.ts";
import { KANA } from "./normalize.ts";
import { listPhoneticRespellings } from "./phonetic-spellings.ts";
import { respellRomaji, spellInKana, toReadingKey } from "./reading-key.ts";
import type { SearchIndex } from "./search-index.ts";
import { collectKeys, collectPrefix, COST_UNIT, type Postings } from "./term-table.ts";
import { findCorrections } from "./typos.ts";
import { deinflect, getFormsCost } from "./words/deinflect.ts";

/** Spellings that are common in English and occur in no reading. */
const NOT_ROMAJI = combinePatterns([
  /v/,
  /l(?!t)/, // "ltu" types っ
  /c[^yhc]/,
  /r[^aiueoyhc]/,
  /[bdfgkpt][hr]/,
  /s[kmnptw]/,
]);

/** A long vowel in romaji, but another vowel to an English speaker. */
const DOUBLED_VOWEL = /ee|oo/;
const MIN_RARE_READING_COST = 200;

function collectMeaning({ meanings }: SearchIndex, key: string, postings: Postings): void {
  collectPrefix(meanings, key, postings);
  const baseForms = getBaseForms(key, INFLECTION_SUFFIX);
  if (baseForms.length > 0) collectKeys(meanings, baseForms, PENALTIES.inflection, postings.exact);
}

/** Appends the postings of the verbs and adjectives that `readingKey` is a form of. */
function collectConjugations(
  index: SearchIndex,
  readingKey: string,
  penalty: number,
  postings: number[],
): void {
  const kana = spellInKana(readingKey);
  if (kana === "") return;
  for (const { text, wordClass, forms } of deinflect(kana)) {
    const candidates: number[] = [];
    collectKeys(index.readings, [toReadingKey(text)], penalty + getFormsCost(forms), candidates);
    for (const posting of candidates) {
      const entry = readEntry(index.entries, posting);
      // す finds す.む too, but only a whole reading conjugates.
      const isWhole = entry.kind !== "reading" || text.length > entry.text.indexOf(".");
      if (entry.wordClass === wordClass && isWhole) postings.push(posting);
    }
  }
}

/** The vocabulary has no regular inflections, so "mountians" is corrected as "mountian". */
function correctMeaning({ englishVocabulary }: SearchIndex, key: string): string[] {
  const stem = key.replace(INFLECTION_SUFFIX, "");
  if (stem === key) return findCorrections(englishVocabulary, key);
  return [...new Set([key, stem, ...getBaseForms(key, INFLECTION_SUFFIX)])].flatMap((form) =>
    findCorrections(englishVocabulary, form),
  );
}

/** Typos are made in the letters that were typed, so they are corrected before they become keys. */
function correctReading({ romajiVocabulary }: SearchIndex, text: string): string[] {
  const romaji = KANA.test(text) ? formatRomaji(text) : text;
  return findCorrections(romajiVocabulary, romaji.replace(/[ ']/g, "")).map(respellRomaji);
}

function collectPhoneticMatches(index: SearchIndex, text: string, postings: number[]): void {
  for (const romaji of listPhoneticRespellings(text)) {
    const key = toReadingKey(romaji);
    collectKeys(index.readings, [key], PENALTIES.typo, postings);
    collectConjugations(index, key, PENALTIES.typo, postings);
  }
}

/** An empty key means that `text` has no such interpretation. */
function matchKeys(
  index: SearchIndex,
  text: string,
  readingKey: string,
  meaningKey: string,
): Postings {
  const exact: number[] = [];
  const approximate: number[] = [];
  const corrected: number[] = [];
  const postings = { exact, approximate, corrected };
  if (readingKey !== "") collectPrefix(index.readings, readingKey, postings);
  const readingCount = exact.length;
  if (meaningKey !== "") collectMeaning(index, meaningKey, postings);
  if (exact.length > 0) {
    // "sooshi" is exactly the rare そうし, but more likely means すし.
    const isRareReading =
      exact.length === readingCount && exact[0]! >= MIN_RARE_READING_COST * COST_UNIT;
    if (isRareReading && DOUBLED_VOWEL.test(text)) collectPhoneticMatches(index, text, exact);
    return postings;
  }

  collectConjugations(index, readingKey, PENALTIES.conjugation, approximate);
  const baseForms = getBaseForms(meaningKey, DEGREE_SUFFIX);
  collectKeys(index.meanings, baseForms, PENALTIES.inflection, approximate);
  collectKeys(index.meanings, correctMeaning(index, meaningKey), PENALTIES.typo, corrected);
  if (approximate.length === 0) {
    collectKeys(index.readings, correctReading(index, text), PENALTIES.typo, corrected);
    collectPhoneticMatches(index, text, corrected);
  }
  return postings;
}

/** Reads normalized `text` as both a Japanese reading and an English meaning. */
export function matchTerms(index: SearchIndex, text: string): Postings {
  if (KANA.test(text)) return matchKeys(index, text, toReadingKey(text), "");
  const readingKey = NOT_ROMAJI.test(text) ? "" : toReadingKey(text);
  return matchKeys(index, text, readingKey, toMeaningKey(text));
}

/** Equals `matchTerms` for a `word` of the letters a to z, which is its own meaning key. */
export function matchAsciiWord(index: SearchIndex, word: string): Postings {
  return matchKeys(index, word, NOT_ROMAJI.test(word) ? "" : respellRomaji(word), word);
}
