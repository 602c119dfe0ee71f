import { parseVocabularyRow } from "../../content/words/vocabulary-rows.ts";

export const WORD_FILE = "content/words/n5.tsv";

/** Returns the word tables for `rows`, which map each kanji to its readings and words cells. */
export function createWordContent(rows, overrides = {}) {
  const vocabulary = new Map(
    Object.entries(rows).map(([item, [readings, words = ""]]) => [
      item,
      parseVocabularyRow({ file: WORD_FILE, line: 2, item, readings, words }),
    ]),
  );
  return { vocabulary, irregularReadings: [], homographs: [], commonWords: [], ...overrides };
}
