import type { SearchIndex } from "../search-index.ts";
import type { SearchFilter } from "../types.ts";
import { replaceNumberWords } from "./number-words.ts";

/** KANJIDIC's grade for the jōyō kanji that are taught after the six years of primary school. */
export const SECONDARY_SCHOOL_GRADE = 8;
const LAST_PRIMARY_GRADE = 6;

/** Rules out nearly every other query at the cost of one test. */
const FILTER_HINT = /\d|stroke|grade|level|jlpt|school kanji/;

/** The one group that matches holds the value. An earlier pattern claims a number first. */
const FILTER_PATTERNS: [SearchFilter["type"], RegExp][] = [
  ["level", /\b(?:(?:jlpt ?)?(?:level )?n|jlpt(?: level)?|level) ?([1-5])\b(?: level)?/],
  ["strokes", /\b(\d{1,2}) ?(?:strokes?\b|画(?= |$))/],
  ["grade", /\bgrade ?([1-9])\b|\b([1-9])th grader?s?\b|^小学?([1-6])(?:年生?)?(?= |$)/],
  ["strokes", /\bstrokes?(?: count)? ?(\d{1,2})\b/],
];
const PRIMARY_SCHOOL = /\b(?:elementary|primary)(?: school)?/;
const SECONDARY_SCHOOL = /\b(?:secondary|middle|(?:junior )?high) school kanji/;
/** What joins a filter to a query: "all N5 kanji with 8 strokes". */
const CONNECTIVES = /\b(?:kanjis?|characters?|list|all|with|and|in|of|for|jlpt)\b|の?漢字/g;

interface FilteredQuery {
  filters: SearchFilter[];
  /** The rest of the query. */
  text: string;
}

function collapseSpaces(text: string): string {
  return text.replace(/ +/g, " ").trim();
}

/** Separates the filters of normalized `query` from the rest. Returns undefined if it has none. */
export function extractFilters(query: string): FilteredQuery | undefined {
  if (!FILTER_HINT.test(query)) return undefined;
  const digitQuery = replaceNumberWords(query)
    .replace(PRIMARY_SCHOOL, "")
    .replace(SECONDARY_SCHOOL, "grade 7");
  const filters: SearchFilter[] = [];
  let text = digitQuery;
  for (const [type, pattern] of FILTER_PATTERNS) {
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const number = Number(match.slice(1).join(""));
      const isSecondary = type === "grade" && number > LAST_PRIMARY_GRADE;
      const value = isSecondary ? SECONDARY_SCHOOL_GRADE : number;
      const remainingQuery = digitQuery.replace(match[0], " ").replace(CONNECTIVES, "");
      if (!filters.some((filter) => filter.type === type && filter.value === value)) {
        filters.push({ type, value, remainingQuery: collapseSpaces(remainingQuery) });
      }
      text = text.replace(match[0], " ");
    }
  }
  if (filters.length === 0) return undefined;
  return { filters, text: collapseSpaces(text.replace(CONNECTIVES, "")) };
}

/** Filters of one type are alternatives: "N5 N4" admits both levels. */
export function passesFilters(
  index: SearchIndex,
  itemIndex: number,
  filters: readonly SearchFilter[],
): boolean {
  const { jlptLevel, strokeCount } = index.getItem(itemIndex);
  const values = { level: jlptLevel, strokes: strokeCount, grade: Number(index.grades[itemIndex]) };
  return filters.every(({ type }) =>
    filters.some((filter) => filter.type === type && filter.value === values[type]),
  );
}
