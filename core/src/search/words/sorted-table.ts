import { compareStrings } from "../../compare-strings.ts";

/**
 * Rows of text, sorted by their first cell, which is their key. A lookup finds a block by binary
 * search and decodes only the matching rows, so loading a table builds nothing.
 */
export interface SortedTable {
  /** The first key of each block. */
  firstKeys: string[];
  /** Such as "|key^cell^cell|key^cell^cell|". The rows of one key are all in one block. */
  blocks: string[];
}

export type Row = [key: string, ...cells: string[]];

const ROW_SEPARATOR = "|";
const CELL_SEPARATOR = "^";
const SEPARATORS = /[|^]/g;
const MIN_BLOCK_ROW_COUNT = 32;

function formatRow(row: Row): string {
  return row.map((cell) => cell.replace(SEPARATORS, " ")).join(CELL_SEPARATOR);
}

/** Rows with equal keys keep their order. A separator in a cell becomes a space. */
export function buildSortedTable(rows: readonly Row[]): SortedTable {
  const blocks: Row[][] = [];
  let previousKey: string | undefined;
  for (const row of [...rows].sort((a, b) => compareStrings(a[0], b[0]))) {
    const block = blocks.at(-1);
    if (block && (block.length < MIN_BLOCK_ROW_COUNT || row[0] === previousKey)) block.push(row);
    else blocks.push([row]);
    previousKey = row[0];
  }
  return {
    firstKeys: blocks.map((block) => block[0]![0]),
    blocks: blocks.map((block) => ["", ...block.map(formatRow), ""].join(ROW_SEPARATOR)),
  };
}

/** Returns the index of the first of the sorted `values` that is greater than `value`. */
function findUpperBound(values: readonly string[], value: string): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle]! <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findRows({ firstKeys, blocks }: SortedTable, key: string): Row[] {
  const block = blocks[findUpperBound(firstKeys, key) - 1] ?? "";
  const rowPrefix = ROW_SEPARATOR + key + CELL_SEPARATOR;
  const rows: Row[] = [];
  let start = block.indexOf(rowPrefix);
  while (start !== -1) {
    const end = block.indexOf(ROW_SEPARATOR, start + 1);
    rows.push([key, ...block.slice(start + rowPrefix.length, end).split(CELL_SEPARATOR)]);
    start = block.indexOf(rowPrefix, end);
  }
  return rows;
}
