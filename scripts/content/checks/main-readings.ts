import { stripReadingMarks } from "../../../core/src/catalogue/readings.ts";
import type { Word } from "../../../core/src/catalogue/types.ts";
import type { ReportError } from "../errors.ts";
import type { Content } from "../read-content.ts";
import { readReadings } from "../sources/kanjidic.ts";
import { hasReading } from "../words/main-readings.ts";

const MAX_MAIN_READING_COUNT = 5;
const READING_PATTERN = /^-?(?:[ァ-ヴ]+|[ぁ-ゖ]+(?:\.[ぁ-ゖ]+)?)-?$/;

/** Checks each kanji's main readings against the dictionary and against the kanji's words. */
export function checkMainReadings(
  vocabulary: Content["vocabulary"],
  wordsById: ReadonlyMap<string, Word>,
  reportError: ReportError,
): void {
  for (const { file, item, mainReadings, words: entries } of vocabulary.values()) {
    if (mainReadings.length === 0 || mainReadings.length > MAX_MAIN_READING_COUNT) {
      const message = `has ${mainReadings.length} readings; expected 1 to ${MAX_MAIN_READING_COUNT}`;
      reportError(file, item, message);
    }
    if (new Set(mainReadings.map(stripReadingMarks)).size < mainReadings.length) {
      reportError(file, item, "repeats a reading");
    }

    const words = entries.flatMap((entry) => wordsById.get(entry.id) ?? []);
    const dictionarySounds = readReadings(item).map(stripReadingMarks);
    for (const [index, reading] of mainReadings.entries()) {
      const isDemonstratedBy = (word: Word) => hasReading(word, item, reading);
      if (!READING_PATTERN.test(reading)) {
        reportError(file, item, `"${reading}" must be like キュウ, やす.む or あま-`);
      } else if (
        !dictionarySounds.includes(stripReadingMarks(reading)) &&
        !words.some(isDemonstratedBy)
      ) {
        reportError(
          file,
          item,
          `neither KANJIDIC nor a word of this row has the reading ${reading}`,
        );
      } else if (index === 0 && words.findIndex(isDemonstratedBy) > 0) {
        reportError(file, item, `the first word must use the first reading, ${reading}`);
      }
    }
  }
}
