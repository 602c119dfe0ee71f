import { groupByKeys } from "../group-by.ts";
import { type Readings, toOfficialForms } from "../sources/kanjidic.ts";
import { type Alignment, createReadingAligner } from "./align-reading.ts";
import type { CommonWord } from "./common-words.ts";

export interface AlignedWord extends CommonWord {
  /** Null for an irregular reading such as 今日 きょう. */
  alignment: Alignment | null;
}

/** Returns the words that contain each character, spelled with the official forms. */
export function indexWordsByCharacter(
  commonWords: readonly CommonWord[],
  readingsById: ReadonlyMap<string, Readings>,
): Map<string, AlignedWord[]> {
  const alignReading = createReadingAligner(readingsById);
  const alignedWords = commonWords.map((word) => {
    const text = toOfficialForms(word.text);
    return { ...word, text, alignment: alignReading(text, word.reading) };
  });
  return groupByKeys(alignedWords, (word) => word.text);
}
