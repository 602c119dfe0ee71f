/** The tables of search, relative to the repository root, and their columns. */
export const SEARCH_TABLES = {
  // `npm run content:search` writes these.
  dictionary: {
    file: "content/search/extracted/dictionary.tsv",
    columns: ["word", "reading", "class", "tags", "glosses"],
  },
  kanji: {
    file: "content/search/extracted/kanji.tsv",
    columns: ["kanji", "grade", "on", "kun", "meanings"],
  },
  surnames: { file: "content/search/extracted/surnames.tsv", columns: ["word", "reading"] },
  variants: {
    file: "content/search/extracted/variants.tsv",
    columns: ["variant", "kanji", "sources"],
  },
  // These are edited directly.
  counters: {
    file: "content/search/counters.tsv",
    columns: ["word", "reading", "irregular", "gloss", "nouns"],
  },
  everyday: { file: "content/search/everyday.tsv", columns: ["word", "reading", "english"] },
  kanaWords: {
    file: "content/search/kana-words.tsv",
    columns: ["word", "reading", "class", "gloss"],
  },
  names: { file: "content/search/names.tsv", columns: ["word", "reading", "kind", "english"] },
  preferredReadings: {
    file: "content/search/preferred-readings.tsv",
    columns: ["word", "reading"],
  },
  shapes: { file: "content/search/shapes.tsv", columns: ["item", "shapes"] },
  topics: { file: "content/search/topics.tsv", columns: ["kanji", "english"] },
} as const;

export type SearchTableName = keyof typeof SEARCH_TABLES;
export type SearchColumn<Name extends SearchTableName> =
  (typeof SEARCH_TABLES)[Name]["columns"][number];
export type SearchRow<Name extends SearchTableName> = Record<SearchColumn<Name>, string>;
