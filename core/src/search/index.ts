export { isQueryTooLong, SEARCH_LENGTH_LIMIT } from "./find.ts";
export { createFinder } from "./finder.ts";
export type { Finder, SearchResult } from "./types.ts";
