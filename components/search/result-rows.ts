import type { SearchAnswer, SearchResult, WordMatch } from "@sumizora/core";

/** A recent kanji has no match to describe. */
export type ListedResult = Pick<SearchResult, "id"> & Partial<SearchResult>;

type RowContent =
  | { type: "kanji"; result: ListedResult }
  | { type: "word"; match: WordMatch }
  | { type: "otherKanji"; character: string };

/** The first row of a card carries the card's title, if it has one. */
export type ResultRow = RowContent & { title?: string; isFirst: boolean; isLast: boolean };

/** When kanji lead, this many come before the words, which a long list would otherwise hide. */
const LEADING_KANJI_COUNT = 3;

function createCard(contents: readonly RowContent[], title?: string): ResultRow[] {
  return contents.map((content, index) => ({
    ...content,
    title: index === 0 ? title : undefined,
    isFirst: index === 0,
    isLast: index === contents.length - 1,
  }));
}

export function listKanjiRows(results: readonly ListedResult[], title?: string): ResultRow[] {
  return createCard(
    results.map((result) => ({ type: "kanji", result })),
    title,
  );
}

/** Words lead when the query is a word, and kanji when it is a kanji, a reading or a meaning. */
export function listAnswerRows(answer: SearchAnswer, words: readonly WordMatch[]): ResultRow[] {
  const { results } = answer;
  const wordRows = createCard(
    words.map((match) => ({ type: "word", match })),
    "Words",
  );
  const otherRows = createCard(
    answer.otherKanji.map((character) => ({ type: "otherKanji", character })),
    "Outside the jōyō list",
  );
  if (words.length === 0) return [...listKanjiRows(results), ...otherRows];

  const isWord =
    answer.hasWrittenWords || results[0]?.kind === "word" || words[0]!.forms.length > 0;
  if (isWord) return [...wordRows, ...listKanjiRows(results, "Kanji"), ...otherRows];
  return [
    ...listKanjiRows(results.slice(0, LEADING_KANJI_COUNT)),
    ...wordRows,
    ...listKanjiRows(results.slice(LEADING_KANJI_COUNT), "More kanji"),
  ];
}
