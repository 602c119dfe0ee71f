import { canCount, type Counter, spellCount } from "../../core/src/search/words/counters.ts";
import type { Headword } from "../../core/src/search/words/types.ts";
import { splitList } from "../content/tsv.ts";
import type { SearchRow } from "./files.ts";

/** Each counter's counts are found by their readings up to ten, and these counters' further. */
const MAX_INDEXED_COUNTS: Record<string, number> = { 月: 12, 時: 12, 日: 31, 歳: 20, 分: 30 };
const DEFAULT_MAX_INDEXED_COUNT = 10;

export function parseCounter(row: SearchRow<"counters">): Counter {
  return {
    text: row.word,
    reading: row.reading,
    gloss: row.gloss,
    irregularReadings: Object.fromEntries(
      splitList(row.irregular, " ").map((count) => count.split("=")),
    ),
    nouns: splitList(row.nouns, ";"),
  };
}

function countUpTo(max: number): number[] {
  return Array.from({ length: max }, (_, index) => index + 1);
}

/** Returns the numbers and counts that a learner may type by their readings. */
export function listCountWords(counters: readonly Counter[]): Headword[] {
  const roundNumbers = [100, 1000, 10 ** 4, 10 ** 5, 10 ** 6, 10 ** 8].flatMap((unit) =>
    countUpTo(9).map((digit) => digit * unit),
  );
  const counts = counters
    .filter((counter) => counter.nouns.length > 0 || counter.text in MAX_INDEXED_COUNTS)
    .flatMap((counter) =>
      countUpTo(MAX_INDEXED_COUNTS[counter.text] ?? DEFAULT_MAX_INDEXED_COUNT)
        .filter((value) => canCount(value, counter))
        .map((value) => spellCount(value, counter)),
    );
  return [...[...countUpTo(99), ...roundNumbers].map((value) => spellCount(value)), ...counts];
}
