import { getDictionaryForms } from "./conjugation.ts";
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
  if (postings.exact.length > 0) return postings;

  const { readings, meanings, vocabulary } = index;
  postings.approximate.push(
    ...lookUpKeys(readings, getDictionaryForms(closeReadingKey(readingKey)), PENALTIES.inflection),
    ...lookUpKeys(meanings, getBaseForms(meaningKey, DEGREE_SUFFIX), PENALTIES.inflection),
    ...lookUpKeys(meanings, findCorrections(vocabulary, meaningKey), PENALTIES.typo),
  );
  return postings;
}
