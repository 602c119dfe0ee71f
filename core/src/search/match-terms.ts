import { COMMON_CONJUGATION, getDictionaryForms } from "./conjugation.ts";
import { PENALTIES } from "./costs.ts";
import { DEGREE_SUFFIX, getBaseForms, INFLECTION_SUFFIX, toMeaningKey } from "./english.ts";
import { closeReadingKey, toReadingKey } from "./reading-key.ts";
import type { SearchIndex } from "./search-index.ts";
import { collectPrefix, lookUpKeys, type Postings } from "./term-table.ts";
import { findCorrections } from "./typos.ts";

export const KANA = /[ぁ-ー]/;

function collectReading({ readings }: SearchIndex, key: string, postings: Postings): void {
  const closedKey = closeReadingKey(key);
  collectPrefix(readings, closedKey, postings);
  if (closedKey !== key) collectPrefix(readings, key, postings);
}

export function collectMeaning({ meanings }: SearchIndex, key: string, postings: Postings): void {
  collectPrefix(meanings, key, postings);
  const baseForms = getBaseForms(key, INFLECTION_SUFFIX);
  if (baseForms.length > 0)
    postings.exact.push(...lookUpKeys(meanings, baseForms, PENALTIES.inflection));
}

/** Reads normalized `text` as both a Japanese reading and an English meaning. */
export function matchTerms(index: SearchIndex, text: string): Postings {
  const postings: Postings = { exact: [], approximate: [] };
  const readingKey = toReadingKey(text);
  const meaningKey = KANA.test(text) ? "" : toMeaningKey(text);
  collectReading(index, readingKey, postings);
  if (meaningKey !== "") collectMeaning(index, meaningKey, postings);

  const hasExactMatch = postings.exact.length > 0;
  if (!hasExactMatch || COMMON_CONJUGATION.test(readingKey)) {
    const dictionaryForms = getDictionaryForms(closeReadingKey(readingKey));
    postings.approximate.push(...lookUpKeys(index.readings, dictionaryForms, PENALTIES.inflection));
  }
  if (!hasExactMatch) {
    postings.approximate.push(
      ...lookUpKeys(index.meanings, getBaseForms(meaningKey, DEGREE_SUFFIX), PENALTIES.inflection),
      ...lookUpKeys(index.meanings, findCorrections(index.vocabulary, meaningKey), PENALTIES.typo),
    );
  }
  return postings;
}
