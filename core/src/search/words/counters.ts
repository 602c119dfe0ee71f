import { NUMBER_LIMIT, NUMERAL, parseNumeral, spellNumber } from "./numerals.ts";
import type { Headword } from "./types.ts";

export interface Counter extends Headword {
  /** Whole readings, by number ("1" for ひとり) or by last digit ("*4" for よにん, じゅうよにん). */
  irregularReadings: Record<string, string>;
  /** The English for what it counts, in the singular. */
  nouns: string[];
}

/** A number, alone or with a counter, between UTF-16 offsets of a text. */
export interface CountMatch {
  start: number;
  end: number;
  headword: Headword;
}

export const FIRST_OF_MONTH: Headword = {
  text: "一日",
  reading: "ついたち",
  gloss: "first of the month",
};

/** The numbers that end in っ before each kind of first sound. */
const GEMINATIONS = [
  { counterStart: /^[かきくけこはひふへほぱぴぷぺぽ]/, numberEnd: /(いち|ろく|はち|じゅう|ゃく)$/ },
  { counterStart: /^[さしすせそたちつてと]/, numberEnd: /(いち|はち|じゅう)$/ },
];
/** After せん and まん a counter sounds as it does after さん: さんぼん, せんぼん. */
const UNIT_ENDING_IN_N = /[せぜま]ん$/;
const SEMI_VOICING_MARK = "\u309a";
/** 二三 is "two or three", and 万一 is "just in case". */
const NOT_A_NUMBER = /^[一二三四五六七八九]{2}$|^[万億兆]/;
const FRACTION_COUNTER = "分の";

function getCountReading(value: number, { reading, irregularReadings }: Counter): string {
  const lastDigit = value % 10;
  const wholeReading = irregularReadings[value];
  const endReading = irregularReadings[`*${lastDigit}`];
  if (wholeReading) return wholeReading;
  if (endReading) return (value < 10 ? "" : spellNumber(value - lastDigit).reading) + endReading;

  const number = spellNumber(value).reading;
  if (UNIT_ENDING_IN_N.test(number)) {
    return number + (irregularReadings["*3"]?.replace("さん", "") ?? reading);
  }
  const isGeminated = GEMINATIONS.some(
    ({ counterStart, numberEnd }) => counterStart.test(reading) && numberEnd.test(number),
  );
  if (!isGeminated) return number + reading;
  const plosiveReading = reading.replace(/^[はひふへほ]/, `$&${SEMI_VOICING_MARK}`).normalize();
  return `${number.slice(0, -1)}っ${plosiveReading}`;
}

/** A counter without a reading of its own, such as つ, has only its irregular counts. */
export function canCount(value: number, counter: Counter): boolean {
  return counter.reading !== "" || value in counter.irregularReadings;
}

/** Returns the word for `value`, or for that many of what `counter` counts: 三本 さんぼん. */
export function spellCount(value: number, counter?: Counter): Headword {
  const number = spellNumber(value);
  const digits = value < 10_000 ? `${value}` : `${value}`.replace(/\B(?=(\d{3})+$)/g, ",");
  if (!counter) return { ...number, gloss: digits };
  return {
    text: number.text + counter.text,
    reading: getCountReading(value, counter),
    gloss: `${digits} (${counter.gloss})`,
  };
}

export function spellOrdinal(value: number): Headword {
  const { text, reading } = spellNumber(value);
  return { text: `第${text}`, reading: `だい${reading}`, gloss: `number ${value}` };
}

/** Returns a counter as a word of its own. */
export function describeCounter(counter: Counter): Headword {
  const { text, reading } = counter.reading === "" ? spellCount(1, counter) : counter;
  return { text, reading, gloss: `counter for ${counter.gloss}` };
}

/** Lists each number in `text`, and again with each counter that can follow it there. */
export function findCounts(text: string, counters: readonly Counter[]): CountMatch[] {
  return Array.from(text.matchAll(NUMERAL)).flatMap(({ 0: numeral, index: start }) => {
    const value = parseNumeral(numeral);
    if (!(value < NUMBER_LIMIT) || NOT_A_NUMBER.test(numeral)) return [];
    const end = start + numeral.length;
    const previous = text[start - 1];
    if (value === 1 && previous === "月" && text[end] === "日") {
      return { start, end: end + 1, headword: FIRST_OF_MONTH };
    }
    const counts = counters
      .filter((counter) => text.startsWith(counter.text, end) && canCount(value, counter))
      .filter(
        (counter) =>
          counter.text !== FRACTION_COUNTER || text.charAt(end + 2).search(NUMERAL) === 0,
      )
      .map((counter) => ({
        start,
        end: end + counter.text.length,
        headword: spellCount(value, counter),
      }));
    if (counts.length === 0 && previous === "第") {
      return { start: start - 1, end, headword: spellOrdinal(value) };
    }
    return [...counts, { start, end, headword: spellCount(value) }];
  });
}
