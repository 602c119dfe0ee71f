export { removeRepeatedWords } from "./answer.ts";
export { parseWordEntry } from "./entries.ts";
export { isQueryTooLong, SEARCH_LENGTH_LIMIT } from "./find.ts";
export { createFinder } from "./finder.ts";
export { SECONDARY_SCHOOL_GRADE } from "./query/filters.ts";
export type { Finder, SearchAnswer, SearchFilter, SearchResult, TextReader } from "./types.ts";
export type { OtherKanji } from "./words/dictionary.ts";
export { alignRuby, annotateText, type RubyRun } from "./words/furigana.ts";
export type { Headword, TextWord, WordMatch } from "./words/types.ts";
