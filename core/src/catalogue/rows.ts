import type { JlptLevel, Kanji, KanjiSummary } from "./types.ts";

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
  familyIndex: number,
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
  words: [text: string, reading: string, gloss: string][],
  usedInIds: string,
  siblingIds: string,
  lookAlikeIds: string,
  formNote: string,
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
    star: { x: row[9], y: row[10], familyIndex: row[11] },
  };
}

export function decodeKanji(summary: KanjiSummary, row: DetailRow, strokes: string[]): Kanji {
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
    words: row[9].map(([text, reading, gloss]) => ({ text, reading, gloss })),
    usedInIds: Array.from(row[10]),
    siblingIds: Array.from(row[11]),
    lookAlikeIds: Array.from(row[12]),
    formNote: row[13] || undefined,
  };
}
