import { CsvError, parse } from "csv-parse/sync";

import { type ReportError, WHOLE_FILE } from "./errors.ts";

export type TsvRow<Column extends string> = Record<Column, string> & { file: string; line: number };

interface TsvRecord {
  cells: string[];
  line: number;
}

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const REPLACEMENT_CHARACTER = "\ufffd";

function normalizeCell(cell: string): string {
  return cell.normalize("NFC").replace(INVISIBLE_CHARACTERS, "").replace(/\s+/g, " ").trim();
}

/** Returns the records that are not blank. Throws `CsvError` on a quote that is never closed. */
function parseRecords(bytes: Buffer, file: string, reportError: ReportError): TsvRecord[] {
  const rawRecords = parse(bytes, {
    bom: true,
    delimiter: "\t",
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    // Spreadsheets quote cells, and people type bare quotation marks.
    relax_quotes: true,
  });
  const records: TsvRecord[] = [];
  let line = 1;
  for (const rawCells of rawRecords) {
    const lineCount = rawCells.join("").split(/\r\n|\n|\r/).length;
    const cells = rawCells.map(normalizeCell);
    if (lineCount > 1) {
      reportError(file, `line ${line}`, "a cell has a line break or an unclosed quotation mark");
    } else if (cells.some(Boolean)) {
      records.push({ cells, line });
    }
    line += lineCount;
  }
  return records;
}

/** Parses a table whose header has `columns`, in any order. Other columns are ignored. */
export function parseTsv<Column extends string>(
  bytes: Buffer,
  file: string,
  columns: readonly Column[],
  reportError: ReportError,
): TsvRow<Column>[] {
  let records: TsvRecord[];
  try {
    records = parseRecords(bytes, file, reportError);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    reportError(file, `line ${Number(error.records) + 1}`, "a cell has an unclosed quotation mark");
    return [];
  }

  const misencoded = records.find(({ cells }) => cells.join("").includes(REPLACEMENT_CHARACTER));
  if (misencoded) {
    reportError(file, `line ${misencoded.line}`, "invalid encoding; save the file as UTF-8");
    return [];
  }

  const header = records[0]?.cells.map((cell) => cell.toLowerCase().replaceAll(" ", "_")) ?? [];
  if (columns.some((column) => header.filter((name) => name === column).length !== 1)) {
    const message = `the first row must name these tab-separated columns once each: ${columns.join(", ")}`;
    reportError(file, WHOLE_FILE, message);
    return [];
  }

  return records.slice(1).map(({ cells, line }) => {
    const strayCell = cells.find((cell, index) => cell && !header[index]);
    if (strayCell) {
      reportError(file, `line ${line}`, `"${strayCell}" is in no column; remove the extra tab`);
    }
    const values = columns.map((column) => [column, cells[header.indexOf(column)] ?? ""]);
    return { ...(Object.fromEntries(values) as Record<Column, string>), file, line };
  });
}

/** Splits a cell that holds a list, dropping empty elements. */
export function splitList(cell: string, separator: string): string[] {
  return cell
    .split(separator)
    .map((element) => element.trim())
    .filter(Boolean);
}
