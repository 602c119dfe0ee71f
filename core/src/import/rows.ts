import Papa from "papaparse";

import { hasKanji } from "./cells.ts";

export type Row = readonly string[];

const DELIMITERS = ["\t", ";", "|", ",", " - "];
const SPACES = ["\u3000", " "];
const PREVIEW_LENGTH = 200_000;
const PREVIEW_ROW_COUNT = 100;
const SAMPLE_SIZE = 200;

/** Splits `text` into rows of cells, without its blank rows. */
export function parseRows(text: string, delimiter = detectDelimiter(text)): Row[] {
  const config = { delimiter, newline: "\n", skipEmptyLines: "greedy" } as const;
  const { data, errors } = Papa.parse<string[]>(text, config);
  if (errors.length === 0) return data;

  // An unescaped quote joins the rows after it into one cell. Fast mode treats quotes as text.
  const unquotedRows = Papa.parse<string[]>(text, { ...config, fastMode: true }).data;
  return getUsualWidth(unquotedRows).rowCount > getUsualWidth(data).rowCount ? unquotedRows : data;
}

/** Returns the most frequent row length, the greater one in a tie, and how many rows have it. */
export function getUsualWidth(rows: readonly Row[]): { width: number; rowCount: number } {
  const rowCounts = new Map<number, number>();
  for (const { length } of rows) rowCounts.set(length, (rowCounts.get(length) ?? 0) + 1);
  const widths = Array.from(rowCounts, ([width, rowCount]) => ({ width, rowCount }));
  return widths.sort(compareWidths)[0] ?? { width: 0, rowCount: 0 };
}

/** Returns evenly spaced rows, since the first rows of a sorted deck are not typical of it. */
export function sampleRows(rows: readonly Row[]): Row[] {
  const step = Math.ceil(rows.length / SAMPLE_SIZE);
  return rows.filter((_, index) => index % step === 0);
}

export function listColumnIndexes(rows: readonly Row[]): number[] {
  const width = rows.reduce((maximum, { length }) => Math.max(maximum, length), 0);
  return Array.from({ length: width }, (_, index) => index);
}

/** Papa Parse's own detection fails on a title above two columns, and on commas inside cells. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const rows = previewRows(text, delimiter);
    const splitRows = rows.filter((row) => row.length > 1);
    return 3 * splitRows.length > rows.length ? { delimiter, ...getUsualWidth(splitRows) } : [];
  });
  // Tabs do not occur in ordinary text, so they need not give rows of equal length.
  if (candidates.some(({ delimiter }) => delimiter === "\t")) return "\t";
  const [bestCandidate] = candidates.sort(compareWidths);
  return bestCandidate?.delimiter ?? SPACES.find((space) => isSpacedTable(text, space)) ?? "\t";
}

/** Prose and plain lists have spaces too, so every row must be one entry with its examples. */
function isSpacedTable(text: string, space: string): boolean {
  if (text.includes("。")) return false;
  const rows = previewRows(text, space);
  const { width, rowCount } = getUsualWidth(rows);
  return width > 1 && rowCount > 1 && rowCount === rows.length && rows.every(hasOneEntry);
}

function hasOneEntry(row: Row): boolean {
  const [entry = "", ...examples] = row.filter(hasKanji);
  return examples.every((example) => example.includes(entry));
}

function previewRows(text: string, delimiter: string): Row[] {
  const config = { delimiter, preview: PREVIEW_ROW_COUNT, skipEmptyLines: true };
  return Papa.parse<string[]>(text.slice(0, PREVIEW_LENGTH), config).data;
}

function compareWidths(a: ReturnType<typeof getUsualWidth>, b: typeof a): number {
  return b.rowCount - a.rowCount || b.width - a.width;
}
