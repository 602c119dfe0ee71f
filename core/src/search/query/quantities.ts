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

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const LAST_DAY_OF_MONTH = 31;
const MAX_LISTED_COUNTER_COUNT = 3;

/** A number, its ordinal mark, and the words up to the next number. */
const QUANTITY = /(\d+)(th\b)?(\D*)/g;
/** "x9" and "b52" are not quantities. */
const NUMBER_IN_WORD = /[a-z]\d/;
const COUNTING_WORD = /\b(?:count(?:ers?|ing|s)?|measure word|classifier)\b/;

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

/** Returns the Japanese for each number, date and count in normalized `text`. */
export function listQuantities(text: string, counters: readonly Counter[]): Headword[] {
  const digitText = replaceNumberWords(text);
  if (!/\d/.test(digitText) || NUMBER_IN_WORD.test(digitText)) return [];
  const words = digitText.split(" ").filter((word) => word.length >= 3);
  const month = 1 + MONTHS.findIndex((name) => words.some((word) => name.startsWith(word)));

  const spellWith = (value: number, counterText: string) =>
    spellCount(
      value,
      counters.find((counter) => counter.text === counterText),
    );
  const spellDay = (day: number) => (day === 1 ? FIRST_OF_MONTH : spellWith(day, "日"));

  const quantities = Array.from(digitText.matchAll(QUANTITY)).flatMap((match) => {
    const [, digits, ordinalMark, unit = ""] = match;
    const value = Number(digits);
    const isDay = value >= 1 && value <= LAST_DAY_OF_MONTH;
    if (value >= NUMBER_LIMIT) return [];
    if (month > 0) return isDay ? spellDay(value) : spellWith(value, "年");
    if (ordinalMark && isDay && /\b(?:day|month)\b/.test(unit)) return spellDay(value);
    const counter =
      rankCounters(unit || digitText, counters).find((candidate) => canCount(value, candidate)) ??
      findCounterByReading(unit, value, counters);
    if (counter || !ordinalMark) return spellCount(value, counter);
    return [spellOrdinal(value), ...(isDay ? [spellDay(value)] : []), spellWith(value, "番目")];
  });
  return month > 0 ? [spellWith(month, "月"), ...quantities] : quantities;
}

/** Returns the counters that normalized `text` asks for: "counter for flat things". */
export function listRequestedCounters(text: string, counters: readonly Counter[]): Counter[] {
  if (!COUNTING_WORD.test(text)) return [];
  return rankCounters(text, counters).slice(0, MAX_LISTED_COUNTER_COUNT);
}
