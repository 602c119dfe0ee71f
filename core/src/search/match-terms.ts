import { getDictionaryForms } from "./conjugation.ts";
import { PENALTIES } from "./costs.ts";
import { DEGREE_SUFFIX, getBaseForms, INFLECTION_SUFFIX, toMeaningKey } from "./english.ts";
import { respellRomaji, toReadingKey } from "./reading-key.ts";
import type { SearchIndex } from "./search-index.ts";
import { collectKeys, collectPrefix, type Postings } from "./term-table.ts";
import { findCorrections } from "./typos.ts";

export const KANA = /[ぁ-ー]/;
/** Spellings that are common in English and occur in no reading. */
const NOT_ROMAJI = /l(?!t)|c[^yhc]|r[^aiueoyhc]|[bdfgkpt][hr]|s[kmnptw]|v/;

function collectMeaning({ meanings }: SearchIndex, key: string, postings: Postings): void {
  collectPrefix(meanings, key, postings);
  const baseForms = getBaseForms(key, INFLECTION_SUFFIX);
  if (baseForms.length > 0) collectKeys(meanings, baseForms, PENALTIES.inflection, postings.exact);
}

/** The vocabulary has no regular inflections, so "mountians" is corrected as "mountian". */
function correctMeaning({ vocabulary }: SearchIndex, key: string): string[] {
  const corrections = findCorrections(vocabulary, key);
  if (corrections.length > 0) return corrections;
  return getBaseForms(key, INFLECTION_SUFFIX).flatMap((form) => findCorrections(vocabulary, form));
}

/** An empty key means that the query has no such interpretation. */
function matchKeys(index: SearchIndex, readingKey: string, meaningKey: string): Postings {
  const exact: number[] = [];
  const approximate: number[] = [];
  const postings = { exact, approximate };
  if (readingKey !== "") collectPrefix(index.readings, readingKey, postings);
  if (meaningKey !== "") collectMeaning(index, meaningKey, postings);

  if (readingKey !== "" && exact.length === 0) {
    collectKeys(index.readings, getDictionaryForms(readingKey), PENALTIES.inflection, approximate);
  }
  if (exact.length > 0 || meaningKey === "") return postings;

  const baseForms = getBaseForms(meaningKey, DEGREE_SUFFIX);
  const corrections = correctMeaning(index, meaningKey);
  collectKeys(index.meanings, baseForms, PENALTIES.inflection, approximate);
  collectKeys(index.meanings, corrections, PENALTIES.typo, approximate);
  return postings;
}

/** Reads normalized `text` as both a Japanese reading and an English meaning. */
export function matchTerms(index: SearchIndex, text: string): Postings {
  if (KANA.test(text)) return matchKeys(index, toReadingKey(text), "");
  return matchKeys(index, NOT_ROMAJI.test(text) ? "" : toReadingKey(text), toMeaningKey(text));
}

/** Equals `matchTerms` for a `word` of the letters a to z, which is its own meaning key. */
export function matchAsciiWord(index: SearchIndex, word: string): Postings {
  return matchKeys(index, NOT_ROMAJI.test(word) ? "" : respellRomaji(word), word);
}
