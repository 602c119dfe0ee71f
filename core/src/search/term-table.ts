import { readWideInteger } from "./packed-integers.ts";

/**
 * An inverted index that is searched as text. It maps the first letters of a key to a bucket of
 * sorted lines, and a line is LINE_SEPARATOR, the rest of the key, KEY_TERMINATOR and postings.
 *
 * A line has the postings of its own key, then those of its best completions. A prefix that has
 * many completions gets a line too, so no lookup reads more than a few lines.
 */
export interface TermTable {
  bucketKeyLength: number;
  buckets: Record<string, string>;
}

// No key contains these. Unlike "\n" and "\t" they need no escapes, which slow the module's import.
export const LINE_SEPARATOR = "|";
export const KEY_TERMINATOR = ":";

/** A posting is `cost * COST_UNIT + entryOffset`, so a native numeric sort does the ranking. */
export const COST_UNIT = 2 ** 20;

/** Added to a stored posting that belongs to a longer key. */
export const COMPLETION_FLAG = 2 ** 29;

export interface Postings {
  /** The query is the whole reading or meaning. */
  exact: number[];
  /** The query is unfinished or conjugated. */
  approximate: number[];
  /** The query has a typo. */
  corrected: number[];
}

/** Appends the postings of `key`, and the best postings of the keys that start with it. */
export function collectPrefix(
  { buckets, bucketKeyLength }: TermTable,
  key: string,
  { exact, approximate }: Postings,
): void {
  const bucket = buckets[key.slice(0, bucketKeyLength)];
  if (bucket === undefined) return;
  const linePrefix = LINE_SEPARATOR + key.slice(bucketKeyLength);
  let lineStart = bucket.indexOf(linePrefix);
  if (lineStart === -1) return;
  do {
    const prefixEnd = lineStart + linePrefix.length;
    const isOwnLine = bucket[prefixEnd] === KEY_TERMINATOR;
    const keyEnd = isOwnLine ? prefixEnd : bucket.indexOf(KEY_TERMINATOR, prefixEnd);
    const lineEnd: number = bucket.indexOf(LINE_SEPARATOR, keyEnd);
    for (let offset = keyEnd + 1; offset < lineEnd; offset += 2) {
      const posting = readWideInteger(bucket, offset);
      if (isOwnLine && posting < COMPLETION_FLAG) exact.push(posting);
      else approximate.push(posting % COMPLETION_FLAG);
    }
    if (isOwnLine) return;
    lineStart = lineEnd;
  } while (lineStart < bucket.length - 1 && bucket.startsWith(linePrefix, lineStart));
}

/** Appends the postings of each of `keys`, without completions, adding `penalty` to each cost. */
export function collectKeys(
  table: TermTable,
  keys: readonly string[],
  penalty: number,
  postings: number[],
): void {
  for (let keyIndex = 0; keyIndex < keys.length; keyIndex++) {
    const key = keys[keyIndex]!;
    const bucket = table.buckets[key.slice(0, table.bucketKeyLength)] ?? "";
    const lineHead = LINE_SEPARATOR + key.slice(table.bucketKeyLength) + KEY_TERMINATOR;
    const lineStart = bucket.indexOf(lineHead);
    if (lineStart === -1) continue;
    for (let offset = lineStart + lineHead.length; bucket[offset] !== LINE_SEPARATOR; offset += 2) {
      const posting = readWideInteger(bucket, offset);
      if (posting >= COMPLETION_FLAG) break;
      postings.push(posting + penalty * COST_UNIT);
    }
  }
}
