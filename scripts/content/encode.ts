import type { DetailRow, RivalRow, SummaryRow, WordRow } from "../../core/src/catalogue/rows.ts";
import type { Kanji, Word } from "../../core/src/catalogue/types.ts";
import type { Rival } from "../../core/src/writing/rivals/types.ts";

export function encodeSummary(item: Kanji): SummaryRow {
  return [
    item.id,
    item.keyword,
    item.partName ?? "",
    item.jlptLevel,
    item.strokeCount,
    item.componentIds,
    item.formOfId ?? "",
    item.tier === "free" ? 1 : 0,
    item.hasFontGlyph ? 1 : 0,
    item.star.x,
    item.star.y,
  ];
}

export function encodeWord(word: Word): WordRow {
  return [
    word.text,
    word.reading,
    word.gloss,
    word.segments.map(({ text, reading, dictionaryReading = "" }) => [
      text,
      reading,
      dictionaryReading,
    ]),
    word.kanjiIds.join(""),
    word.speechText === word.text ? "" : word.speechText,
  ];
}

function getWordIndex(word: Word): number {
  return word.rank - 1;
}

function encodeRival({ id, differences }: Rival): RivalRow {
  return [
    id,
    differences.map(({ kind, strokeIndex, otherIndex, value, rivalValue }) => [
      kind,
      strokeIndex,
      otherIndex,
      value,
      rivalValue,
    ]),
  ];
}

export function encodeDetails(item: Kanji): DetailRow {
  return [
    item.meanings.slice(1),
    item.aliases.join(""),
    item.onReadings,
    item.kunReadings,
    item.mainOnReadingCount,
    item.mainKunReadingCount,
    item.parts.map(({ id, strokeIndexes }) => [id, strokeIndexes]),
    item.story,
    item.storyHighlights.map(({ start, end, componentId }) => [start, end, componentId]),
    item.words.map(getWordIndex),
    item.usedInIds.join(""),
    item.siblingIds.join(""),
    item.lookAlikeIds.join(""),
    item.formNote ?? "",
    item.mainReadings.map(({ type, text, word }) => [type, text, word ? getWordIndex(word) : null]),
    item.soundPartId ?? "",
    item.soundPartReading ?? "",
    item.partNote ?? "",
    item.rivals.map(encodeRival),
  ];
}
