import type { SearchIndex } from "../search-index.ts";
import type { SearchFilter } from "../types.ts";
import { replaceNumberWords } from "./number-words.ts";
import { collapseSpaces, compilePhrases } from "./phrases.ts";

/** KANJIDIC's grade for the jōyō kanji that are taught after the six years of primary school. */
export const SECONDARY_SCHOOL_GRADE = 8;
const LAST_PRIMARY_GRADE = 6;
/** Of 鬱. */
const MAX_STROKE_COUNT = 29;

/** Rules out nearly every other query at the cost of one test. */
const FILTER_HINT = /\d|stroke|grade|level|jlpt|school kanji/;

/**
 * These see numbers as `replaceNumberWords` writes them, and capture the filter's value. An earlier
 * pattern claims a number first.
 */
const FILTER_PATTERNS: [SearchFilter["type"], RegExp][] = [
  ["level", /\b(?:jlpt ?)?(?:level )?n ?([1-5])\b(?: level)?/], // n4, jlpt n4, n4 level
  ["level", /\b(?:jlpt level|jlpt|level) ?([1-5])\b(?: level)?/], // jlpt 4, level 4
  ["strokes", /\b(\d\d?) to (\d\d?) ?strokes?\b/], // 8 to 10 strokes
  ["strokes", /\b(\d\d?) ?strokes?\b/], // 8 strokes
  ["strokes", /\b(\d\d?) ?画(?= |$)/], // 8画
  ["grade", /\b([1-9])th grader?s?\b/], // 4th grade, 4th graders
  ["grade", /\bgrade ?([1-9])\b/], // grade 4
  ["grade", /\byear ([1-6]) kanji\b/], // year 4 kanji
  ["grade", /^小学?([1-6])(?:年生|年)?(?= |$)/], // 小4, 小学4年生
  ["strokes", /\bstrokes?(?: count)? ?(\d\d?)\b/], // strokes 8, stroke count 8
];
const STROKES_BELOW = /\b(?:under|less than|fewer than) (\d\d?) ?strokes?\b/;
const STROKES_ABOVE = /\b(?:over|more than) (\d\d?) ?strokes?\b/;
const PRIMARY_SCHOOL = compilePhrases(["(elementary|primary) [school]"]);
const SECONDARY_SCHOOL = compilePhrases(["(secondary|middle|junior high|high) school kanji"]);
/** What joins a filter to a query: "all N5 kanji with 8 strokes". */
const CONNECTIVES = compilePhrases([
  "(kanji|kanjis|character|characters|list|jlpt)",
  "(all|with|and|in|of|for)",
]);
const JAPANESE_CONNECTIVES = /の?漢字/g;

interface FilteredQuery {
  filters: SearchFilter[];
  /** The rest of the query. */
  text: string;
}

function removeConnectives(text: string): string {
  return collapseSpaces(text.replace(CONNECTIVES, "").replace(JAPANESE_CONNECTIVES, ""));
}

/** "Under 3 strokes" becomes "1 to 2 strokes". A range that is beyond every kanji stays so. */
function closeStrokeRange(text: string): string {
  return text
    .replace(STROKES_BELOW, (_, limit: string) => {
      const max = Math.max(0, Number(limit) - 1);
      return `${Math.min(1, max)} to ${max} strokes`;
    })
    .replace(STROKES_ABOVE, (_, limit: string) => {
      const min = Number(limit) + 1;
      return `${min} to ${Math.max(min, MAX_STROKE_COUNT)} strokes`;
    });
}

function parseFilterValue(type: SearchFilter["type"], digits: string): number {
  const value = Number(digits);
  return type === "grade" && value > LAST_PRIMARY_GRADE ? SECONDARY_SCHOOL_GRADE : value;
}

/** Separates the filters of normalized `query` from the rest. Returns undefined if it has none. */
export function extractFilters(query: string): FilteredQuery | undefined {
  if (!FILTER_HINT.test(query)) return undefined;
  const digitQuery = closeStrokeRange(replaceNumberWords(query))
    .replace(PRIMARY_SCHOOL, "")
    .replace(SECONDARY_SCHOOL, "grade 7");
  const filters: SearchFilter[] = [];
  let text = digitQuery;
  for (const [type, pattern] of FILTER_PATTERNS) {
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const [filterText, ...captures] = match;
      const limits = captures.map((digits) => parseFilterValue(type, digits));
      const value = Math.min(...limits);
      text = text.replace(filterText, " ");
      if (filters.some((filter) => filter.type === type && filter.value === value)) continue;
      const remainingQuery = removeConnectives(digitQuery.replace(filterText, " "));
      filters.push({ type, value, maxValue: Math.max(...limits), remainingQuery });
    }
  }
  return filters.length > 0 ? { filters, text: removeConnectives(text) } : undefined;
}

/** Filters of one type are alternatives: "N5 N4" admits both levels. */
export function passesFilters(
  index: SearchIndex,
  itemIndex: number,
  filters: readonly SearchFilter[],
): boolean {
  const { jlptLevel, strokeCount } = index.getItem(itemIndex);
  const values = {
    level: jlptLevel ?? 0,
    strokes: strokeCount,
    grade: Number(index.grades[itemIndex]),
  };
  const isPassed = ({ type, value, maxValue }: SearchFilter) =>
    values[type] >= value && values[type] <= maxValue;
  return filters.every(({ type }) =>
    filters.some((filter) => filter.type === type && isPassed(filter)),
  );
}
