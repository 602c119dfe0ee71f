import { COMMON_CONJUGATION, getDictionaryForms } from "./conjugation.ts";
import { PENALTIES } from "./costs.ts";
import { DEGREE_SUFFIX, getBaseForms, INFLECTION_SUFFIX, toMeaningKey } from "./english.ts";
import { toReadingKey } from "./reading-key.ts";
import type { SearchIndex } from "./search-index.ts";
import { collectKeys, collectPrefix, type Postings } from "./term-table.ts";
import { findCorrections } from "./typos.ts";

export const KANA = /[ぁ-ー]/;
/** Spellings that are common in English and occur in no reading. */
const NOT_ROMAJI = /l(?!t)|[cr][^aiueoyhc]|[bdfgkpt]r/;

export function collectMeaning({ meanings }: SearchIndex, key: string, postings: Postings): void {
  collectPrefix(meanings, key, postings);
  collectKeys(meanings, getBaseForms(key, INFLECTION_SUFFIX), PENALTIES.inflection, postings.exact);
}

/** The vocabulary has no regular inflections, so "mountians" is corrected as "mountian". */
function correctMeaning({ vocabulary }: SearchIndex, key: string): string[] {
  const corrections = findCorrections(vocabulary, key);
  if (corrections.length > 0) return corrections;
  return getBaseForms(key, INFLECTION_SUFFIX).flatMap((form) => findCorrections(vocabulary, form));
}

/** Reads normalized `text` as both a Japanese reading and an English meaning. */
export function matchTerms(index: SearchIndex, text: string): Postings {
  const postings: Postings = { exact: [], approximate: [] };
  const hasKana = KANA.test(text);
  const readingKey = !hasKana && NOT_ROMAJI.test(text) ? "" : toReadingKey(text);
  const meaningKey = hasKana ? "" : toMeaningKey(text);
  if (readingKey !== "") collectPrefix(index.readings, readingKey, postings);
  if (meaningKey !== "") collectMeaning(index, meaningKey, postings);

  const { exact, approximate } = postings;
  if (exact.length === 0 || COMMON_CONJUGATION.test(readingKey)) {
    collectKeys(index.readings, getDictionaryForms(readingKey), PENALTIES.inflection, approximate);
  }
  if (exact.length > 0) return postings;

  const baseForms = getBaseForms(meaningKey, DEGREE_SUFFIX);
  const corrections = correctMeaning(index, meaningKey);
  collectKeys(index.meanings, baseForms, PENALTIES.inflection, approximate);
  collectKeys(index.meanings, corrections, PENALTIES.typo, approximate);
  return postings;
}
