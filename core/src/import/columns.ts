import { getCellKind, hasKanji, listIdeographs, normalizeCell, type CellKind } from "./cells.ts";
import { KANJI_TITLE, normalizeTitle, WORD_TITLE } from "./header.ts";
import type { Row } from "./rows.ts";

/** What a card tests is short, and its examples are longer. */
const CELL_SCORES: Record<CellKind, number> = { kanji: 2, word: 1, text: 0.2, other: 0, empty: 0 };

/** The leftmost column that has this share of the best score is chosen. */
const MIN_SCORE_SHARE = 0.65;
const MIN_GRID_COLUMNS = 3;

/**
 * Returns those of `indexes` that hold what the rows are about: one column of a table, or all the
 * columns of a list that is only laid out in rows.
 */
export function findKeyColumns(
  rows: readonly Row[],
  indexes: readonly number[],
  { header, isAnkiExport }: { header: Row; isAnkiExport: boolean },
): number[] {
  const kanjiIndexes = indexes.filter((index) => rows.some((row) => hasKanji(row[index])));
  for (const pattern of [KANJI_TITLE, WORD_TITLE]) {
    const titledIndexes = kanjiIndexes.filter((index) =>
      pattern.test(normalizeTitle(header[index])),
    );
    if (titledIndexes.length > 0) return titledIndexes;
  }

  const scores = kanjiIndexes.map((index) => scoreColumn(rows, index));
  const minScore = MIN_SCORE_SHARE * Math.max(...scores);
  const keyIndex = kanjiIndexes[scores.findIndex((score) => score >= minScore)];
  if (keyIndex === undefined) return [];
  const isTable = isAnkiExport || header.length > 0 || hasRecords(rows, indexes, keyIndex);
  return isTable ? [keyIndex] : kanjiIndexes;
}

/** Tells whether most of the column's filled cells are of `kind`. */
export function isColumnOfKind(kind: CellKind, rows: readonly Row[], index: number): boolean {
  const kinds = rows.map((row) => getCellKind(row[index])).filter((other) => other !== "empty");
  return isMajority(kinds, (other) => other === kind);
}

/** Repetition lowers the score, because radicals, lessons and parts of speech repeat. */
function scoreColumn(rows: readonly Row[], index: number): number {
  const cells = rows.map((row) => normalizeCell(row[index])).filter(hasKanji);
  const distinctCells = [...new Set(cells)];
  const total = distinctCells.reduce((sum, cell) => sum + CELL_SCORES[getCellKind(cell)], 0);
  return (total * distinctCells.length) / cells.length;
}

/** Tells whether another column describes the key: a reading, a meaning or an example of it. */
function hasRecords(rows: readonly Row[], indexes: readonly number[], keyIndex: number): boolean {
  // The first column of a grid may label its rows.
  const [, ...laterIndexes] = indexes;
  const isGrid =
    indexes.length >= MIN_GRID_COLUMNS &&
    laterIndexes.every((index) => isColumnOfKind("kanji", rows, index));
  if (isGrid) return false;

  const isDescription = (row: Row, index: number) =>
    getCellKind(row[index]) === "other" ||
    /[a-z]/i.test(normalizeCell(row[index])) ||
    listIdeographs(row[keyIndex]).some((kanji) => row[index]?.includes(kanji));
  return indexes.some(
    (index) => index !== keyIndex && isMajority(rows, (row) => isDescription(row, index)),
  );
}

function isMajority<Value>(values: readonly Value[], predicate: (value: Value) => boolean) {
  return values.filter(predicate).length > values.length / 2;
}
