import { isKatakana, toHiragana } from "wanakana";

import { stripReadingMarks } from "../../../core/src/catalogue/readings.ts";
import type { Kanji, ReadingType, Word } from "../../../core/src/catalogue/types.ts";
import { groupByKeys } from "../group-by.ts";
import { readReadings } from "../sources/kanjidic.ts";
import type { Readings } from "./align-reading.ts";
import type { VocabularyRow } from "./vocabulary-rows.ts";

type ReadingFields = Pick<
  Kanji,
  "onReadings" | "kunReadings" | "mainOnReadingCount" | "mainKunReadingCount" | "mainReadings"
>;

function getReadingType(reading: string): ReadingType {
  return isKatakana(stripReadingMarks(reading)) ? "on" : "kun";
}

/** Of KANJIDIC's notations for one sound, returns the first that is not an affix, if any. */
function selectNotation(notations: readonly string[]): string {
  const notation = notations.find((reading) => !reading.includes("-")) ?? notations[0] ?? "";
  // KANJIDIC leaves ジッ unmarked, although no word can end in it.
  return notation.replace(/[っッ]$/, "$&-");
}

/** Returns the row's main readings and the dictionary's others, with each sound once. */
export function listReadings({ item, mainReadings }: VocabularyRow): Readings {
  const notationsBySound = groupByKeys(readReadings(item), (reading) => [
    stripReadingMarks(reading),
  ]);
  for (const reading of mainReadings) notationsBySound.delete(stripReadingMarks(reading));
  return { main: mainReadings, others: Array.from(notationsBySound.values(), selectNotation) };
}

/** True when kanji `id` has `reading` in `word`, perhaps voiced, geminated or inflected. */
export function hasReading(word: Word, id: string, reading: string): boolean {
  // KANJIDIC lists 異なる as こと.なる, where the official table has only こと.
  const sound = stripReadingMarks(reading);
  return word.segments.some(
    (segment) =>
      segment.text === id && (segment.dictionaryReading === reading || segment.reading === sound),
  );
}

/** Prefers a kun reading's own word, then an unchanged sound: 学生 to 学校 for ガク. */
function findExampleWord(id: string, reading: string, words: readonly Word[]): Word | undefined {
  const candidates = words.filter((word) => hasReading(word, id, reading));
  const sound = stripReadingMarks(reading);
  return (
    candidates.find((word) => word.reading === sound) ??
    candidates.find((word) => word.reading.includes(toHiragana(sound))) ??
    candidates[0]
  );
}

/** Returns an item's reading fields. Components that are not jōyō kanji have no `row`. */
export function compileReadings(
  row: VocabularyRow | undefined,
  words: readonly Word[],
): ReadingFields {
  const { main, others } = row ? listReadings(row) : { main: [], others: [] };
  const readings = [...main, ...others];
  const mainReadings =
    row?.mainReadings.map((text) => ({
      type: getReadingType(text),
      text,
      word: findExampleWord(row.item, text, words),
    })) ?? [];
  return {
    onReadings: readings.filter((reading) => getReadingType(reading) === "on"),
    kunReadings: readings.filter((reading) => getReadingType(reading) === "kun"),
    mainOnReadingCount: mainReadings.filter(({ type }) => type === "on").length,
    mainKunReadingCount: mainReadings.filter(({ type }) => type === "kun").length,
    mainReadings,
  };
}
