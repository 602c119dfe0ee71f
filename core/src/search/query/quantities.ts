import { getBaseForms, INFLECTION_SUFFIX } from "../english.ts";
import { toReadingKey } from "../reading-key.ts";
import {
  canCount,
  type Counter,
  FIRST_OF_MONTH,
  spellCount,
  spellOrdinal,
} from "../words/counters.ts";
import { NUMBER_LIMIT } from "../words/numerals.ts";
import type { Headword } from "../words/types.ts";
import { replaceNumberWords } from "./number-words.ts";

export const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const MIN_MONTH_ABBREVIATION_LENGTH = 3;
const LAST_DAY_OF_MONTH = 31;
const MAX_LISTED_COUNTER_COUNT = 3;

/** A number, its ordinal mark, and the words up to the next number. */
const QUANTITY = /(\d+)(th\b)?(\D*)/g;
/** "x9" and "b52" are not quantities. */
const NUMBER_IN_WORD = /[a-z]\d/;
const COUNTING_WORD = /\b(?:count|counts|counter|counters|counting|measure word|classifier)\b/;
const DATE_WORD = /\b(?:day|month)\b/;

interface Quantity {
  value: number;
  isOrdinal: boolean;
  /** The words after the number. */
  unit: string;
}

/** Returns the counters for what the words of `text` name, best first. */
function rankCounters(text: string, counters: readonly Counter[]): Counter[] {
  const nouns = text
    .replaceAll("'", "")
    .split(" ")
    .flatMap((word) => [word, ...getBaseForms(word, INFLECTION_SUFFIX)]);
  return counters
    .map((counter) => {
      const positions = nouns.map((noun) => counter.nouns.indexOf(noun)).filter((at) => at >= 0);
      return { counter, count: positions.length, position: Math.min(...positions) };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count || a.position - b.position)
    .map(({ counter }) => counter);
}

/** Returns the counter that `text` spells after `value`: "nin" after 3, or "gatsu". */
function findCounterByReading(text: string, value: number, counters: readonly Counter[]) {
  const getKey = (reading: string) => toReadingKey(reading).replace(/'$/, "");
  const key = getKey(text);
  if (key.length < 2) return undefined;
  const candidates = counters.filter((counter) => canCount(value, counter));
  return (
    candidates.find((counter) => getKey(counter.reading) === key) ??
    candidates.find((counter) => getKey(spellCount(value, counter).reading).endsWith(key))
  );
}

function parseQuantities(digitText: string): Quantity[] {
  if (NUMBER_IN_WORD.test(digitText)) return [];
  return Array.from(digitText.matchAll(QUANTITY), ([, digits, ordinalMark, unit = ""]) => ({
    value: Number(digits),
    isOrdinal: ordinalMark !== undefined,
    unit,
  })).filter(({ value }) => value < NUMBER_LIMIT);
}

/** Returns the month, from 1 to 12, that a word of `text` names or abbreviates. */
function findMonth(text: string): number | undefined {
  const words = text.split(" ").filter((word) => word.length >= MIN_MONTH_ABBREVIATION_LENGTH);
  const index = MONTHS.findIndex((name) => words.some((word) => name.startsWith(word)));
  return index === -1 ? undefined : index + 1;
}

function isDayOfMonth(value: number): boolean {
  return value >= 1 && value <= LAST_DAY_OF_MONTH;
}

function spellWithCounter(value: number, counterText: string, counters: readonly Counter[]) {
  const counter = counters.find(({ text }) => text === counterText);
  return spellCount(value, counter);
}

function spellDayOrYear(value: number, counters: readonly Counter[]): Headword {
  if (value === 1) return FIRST_OF_MONTH;
  return spellWithCounter(value, isDayOfMonth(value) ? "日" : "年", counters);
}

/** Without a unit, the counter is looked for in all of `text`: "page 3". */
function spellQuantity(quantity: Quantity, text: string, counters: readonly Counter[]): Headword[] {
  const { value, isOrdinal, unit } = quantity;
  const dates = isOrdinal && isDayOfMonth(value) ? [spellDayOrYear(value, counters)] : [];
  if (dates.length > 0 && DATE_WORD.test(unit)) return dates;
  const counter =
    rankCounters(unit || text, counters).find((candidate) => canCount(value, candidate)) ??
    findCounterByReading(unit, value, counters);
  if (counter || !isOrdinal) return [spellCount(value, counter)];
  return [spellOrdinal(value), ...dates, spellWithCounter(value, "番目", counters)];
}

/** Returns the Japanese for each number, date and count in normalized `text`. */
export function listQuantities(text: string, counters: readonly Counter[]): Headword[] {
  const digitText = replaceNumberWords(text);
  const quantities = /\d/.test(digitText) ? parseQuantities(digitText) : [];
  if (quantities.length === 0) return [];
  const month = findMonth(digitText);
  if (month === undefined) {
    return quantities.flatMap((quantity) => spellQuantity(quantity, digitText, counters));
  }
  return [
    spellWithCounter(month, "月", counters),
    ...quantities.map(({ value }) => spellDayOrYear(value, counters)),
  ];
}

/** Returns the counters that normalized `text` asks for: "counter for flat things". */
export function listRequestedCounters(text: string, counters: readonly Counter[]): Counter[] {
  if (!COUNTING_WORD.test(text)) return [];
  return rankCounters(text, counters).slice(0, MAX_LISTED_COUNTER_COUNT);
}
