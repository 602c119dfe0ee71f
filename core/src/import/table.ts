import { groupByKey } from "../group-by-key.ts";
import { splitAnkiHeaders } from "./anki.ts";
import { getCellKind, listFilledCells, normalizeCell } from "./cells.ts";
import { findKeyColumns, isColumnOfKind } from "./columns.ts";
import { splitHeader } from "./header.ts";
import { listColumnIndexes, parseRows, sampleRows, type Row } from "./rows.ts";

/** Further cells are joined into the last column, to bound the work of choosing one. */
const MAX_COLUMN_COUNT = 200;
const SECTION_TITLE = /^第.{1,3}[課章回週]/;

/** Rows with the same columns. An Anki export has one group for each note type. */
interface RowGroup {
  rows: Row[];
  keyIndexes: number[];
}

export interface Table {
  /** Empty without a header. */
  header: Row;
  /** Excludes empty columns and Anki's metadata. */
  columnIndexes: number[];
  groups: RowGroup[];
}

/** Text that has no delimiter becomes a table of one column. */
export function parseTable(text: string): Table {
  const anki = splitAnkiHeaders(text.replace(/\r\n?/g, "\n").replace(/^[\uFEFF\n]+/, ""));
  const { header, dataRows } = splitHeader(splitCells(anki));
  const headerText = header.join();
  const rows = dataRows.filter((row) => row[0] !== header[0] || row.join() !== headerText);
  const columnIndexes = listColumnIndexes(rows).filter(
    (index) => !anki.metadataIndexes.includes(index) && rows.some((row) => row[index]?.trim()),
  );

  const rowsByNoteType = groupByKey(rows, (row) => row[anki.noteTypeIndex]);
  const groups = Array.from(rowsByNoteType.values(), (groupedRows) => {
    const records = sampleRows(groupedRows).filter(isRecord);
    const keyIndexes = findKeyColumns(records, columnIndexes, { ...anki, header });
    if (keyIndexes.length === 0) return { rows: groupedRows, keyIndexes: columnIndexes };
    if (anki.isAnkiExport) return { rows: groupedRows, keyIndexes };
    return {
      rows: removeTitleRows({ rows: groupedRows, keyIndexes }, records, header),
      keyIndexes,
    };
  });
  return { header, columnIndexes, groups };
}

function splitCells({ body, delimiter, isAnkiExport }: ReturnType<typeof splitAnkiHeaders>): Row[] {
  const rows = parseRows(body, delimiter);
  const isOneLineList = rows.length === 1 && !isAnkiExport && !body.includes("\t");
  const lastIndex = isOneLineList ? 0 : MAX_COLUMN_COUNT - 1;
  return rows.map((row) =>
    row.length > lastIndex ? [...row.slice(0, lastIndex), row.slice(lastIndex).join(" ")] : row,
  );
}

/** A title fills one cell. So does a word without a meaning, but not in a table of single kanji. */
function removeTitleRows({ rows, keyIndexes }: RowGroup, records: Row[], header: Row): Row[] {
  const isKanjiTable = keyIndexes.every((index) => isColumnOfKind("kanji", records, index));
  if (!isKanjiTable && keyIndexes.length > 1) return rows;

  // Where every other key is one kanji, a first row with a longer key is an unfamiliar header.
  const hasKanjiKey = (row: Row) => keyIndexes.some((index) => getCellKind(row[index]) === "kanji");
  const isFirstRecord =
    isKanjiTable && records.slice(1).every(hasKanjiKey) ? hasKanjiKey : isRecord;
  const startIndex = header.length > 0 ? 0 : rows.findIndex(isFirstRecord);
  return rows.slice(startIndex).filter((row) => {
    if (isRecord(row) || hasKanjiKey(row)) return true;
    return !isKanjiTable && !SECTION_TITLE.test(normalizeCell(row.join("")));
  });
}

function isRecord(row: Row): boolean {
  return listFilledCells(row).length > 1;
}
