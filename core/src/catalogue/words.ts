import { toHiragana } from "wanakana";

import { stripReadingMarks } from "./readings.ts";
import type { Kanji, MainReading, Word, WordSegment } from "./types.ts";

export interface ReadingInWord {
  /** The part of the word that holds the kanji. Its `dictionaryReading` is absent if irregular. */
  segment: WordSegment;
  /** True when the kanji does not sound like its whole `dictionaryReading`: で for で.る in 出口. */
  isAltered: boolean;
  /** Set when the kanji's sound part gives the reading that is used here. */
  soundPartId?: string;
  /** Another main reading of the kanji, of the same type if there is one, with its word. */
  otherReading?: Required<MainReading>;
}

export function getWordId(text: string, reading: string): string {
  return `${text}:${reading}`;
}

/** Describes how `kanji` is read at its first occurrence in `word`, which must contain it. */
export function getReadingInWord(word: Word, kanji: Kanji): ReadingInWord {
  const segment = word.segments.find(({ text }) => text.includes(kanji.id));
  if (!segment) throw new RangeError(`word ${word.id} does not contain kanji ${kanji.id}`);

  const { dictionaryReading } = segment;
  const usedType = kanji.mainReadings.find(({ text }) => text === dictionaryReading)?.type;
  const otherReadings = kanji.mainReadings.filter(
    (reading): reading is Required<MainReading> =>
      reading.text !== dictionaryReading && reading.word !== undefined,
  );
  return {
    segment,
    isAltered: toHiragana(stripReadingMarks(dictionaryReading ?? "")) !== segment.reading,
    soundPartId: dictionaryReading === kanji.soundPartReading ? kanji.soundPartId : undefined,
    otherReading: otherReadings.find(({ type }) => type === usedType) ?? otherReadings[0],
  };
}
