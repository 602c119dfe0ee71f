import type { FeatureKind, Rival } from "../writing/rivals/types.ts";
import type { JlptLevel, Kanji, KanjiSummary, ReadingType, Word } from "./types.ts";
import { getWordId } from "./words.ts";

type Flag = 0 | 1;

/** The stored form of a `KanjiSummary`. An empty string stands for an absent value. */
export type SummaryRow = [
  id: string,
  keyword: string,
  partName: string,
  jlptLevel: JlptLevel | null,
  strokeCount: number,
  componentIds: string[],
  formOfId: string,
  isFree: Flag,
  hasFontGlyph: Flag,
  starX: number,
  starY: number,
];

/** The stored form of the other `Kanji` fields. Each list of characters is one string. */
export type DetailRow = [
  otherMeanings: string[],
  aliases: string,
  onReadings: string[],
  kunReadings: string[],
  mainOnReadingCount: number,
  mainKunReadingCount: number,
  parts: [id: string, strokeIndexes: number[]][],
  story: string,
  storyHighlights: [start: number, end: number, componentId: string | null][],
  wordIndexes: number[],
  usedInIds: string,
  siblingIds: string,
  lookAlikeIds: string,
  formNote: string,
  mainReadings: [type: ReadingType, text: string, wordIndex: number | null][],
  soundPartId: string,
  soundPartReading: string,
  partNote: string,
  rivals: RivalRow[],
];

export type RivalRow = [
  id: string,
  differences: [
    kind: FeatureKind,
    strokeIndex: number,
    otherIndex: number,
    value: number,
    rivalValue: number,
  ][],
];

/** The stored form of a `Word`. Rows are in rank order, and a `DetailRow` refers to them by index. */
export type WordRow = [
  text: string,
  reading: string,
  gloss: string,
  segments: [text: string, reading: string, dictionaryReading: string][],
  kanjiIds: string,
  /** Empty when equal to `text`. */
  speechText: string,
];

export function decodeSummary(row: SummaryRow, pathIndex: number): KanjiSummary {
  // Indexed access: this runs at launch, and Hermes destructures arrays through an iterator.
  return {
    id: row[0],
    keyword: row[1],
    partName: row[2] || undefined,
    jlptLevel: row[3],
    strokeCount: row[4],
    componentIds: row[5],
    isRadical: row[3] === null,
    formOfId: row[6] || undefined,
    pathOrder: pathIndex + 1,
    tier: row[7] === 1 ? "free" : "paid",
    hasFontGlyph: row[8] === 1,
    star: { x: row[9], y: row[10] },
  };
}

export function decodeWord(row: WordRow, wordIndex: number): Word {
  return {
    id: getWordId(row[0], row[1]),
    text: row[0],
    reading: row[1],
    gloss: row[2],
    segments: row[3].map((segment) => ({
      text: segment[0],
      reading: segment[1],
      dictionaryReading: segment[2] || undefined,
    })),
    kanjiIds: Array.from(row[4]),
    rank: wordIndex + 1,
    speechText: row[5] || row[0],
  };
}

function decodeRival([id, differences]: RivalRow): Rival {
  return {
    id,
    differences: differences.map((row) => ({
      kind: row[0],
      strokeIndex: row[1],
      otherIndex: row[2],
      value: row[3],
      rivalValue: row[4],
    })),
  };
}

export function decodeKanji(
  summary: KanjiSummary,
  row: DetailRow,
  strokes: string[],
  words: readonly Word[],
): Kanji {
  return {
    ...summary,
    meanings: [summary.keyword, ...row[0]],
    aliases: Array.from(row[1]),
    onReadings: row[2],
    kunReadings: row[3],
    mainOnReadingCount: row[4],
    mainKunReadingCount: row[5],
    strokes,
    parts: row[6].map(([id, strokeIndexes]) => ({ id, strokeIndexes })),
    story: row[7],
    storyHighlights: row[8].map(([start, end, componentId]) => ({ start, end, componentId })),
    words: row[9].flatMap((wordIndex) => words[wordIndex] ?? []),
    usedInIds: Array.from(row[10]),
    siblingIds: Array.from(row[11]),
    lookAlikeIds: Array.from(row[12]),
    formNote: row[13] || undefined,
    mainReadings: row[14].map(([type, text, wordIndex]) => ({
      type,
      text,
      word: wordIndex === null ? undefined : words[wordIndex],
    })),
    soundPartId: row[15] || undefined,
    soundPartReading: row[16] || undefined,
    partNote: row[17] || undefined,
    rivals: row[18].map(decodeRival),
  };
}
