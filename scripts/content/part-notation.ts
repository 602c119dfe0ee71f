import type { PartOccurrence } from "../../core/src/catalogue/types.ts";
import { splitList } from "./tsv.ts";

const OCCURRENCE_PATTERN = /^(.):(.+)$/u;
const RANGE_PATTERN = /^([1-9]\d?)(?:-([1-9]\d?))?$/;

function parseOccurrence(notation: string): PartOccurrence | null {
  const [, id, ranges] = OCCURRENCE_PATTERN.exec(notation) ?? [];
  if (!id || !ranges) return null;
  const strokeIndexes: number[] = [];
  for (const range of ranges.split(",")) {
    const [, first, last = first] = RANGE_PATTERN.exec(range) ?? [];
    if (!first || Number(last) < Number(first)) return null;
    for (let index = Number(first) - 1; index < Number(last); index++) strokeIndexes.push(index);
  }
  return { id, strokeIndexes };
}

/** Parses notation such as "木:1,6-8 日:2-5". Returns null when it is malformed. */
export function parsePartNotation(notation: string): PartOccurrence[] | null {
  const occurrences = splitList(notation.replace(/ ?([:,-]) ?/g, "$1"), " ").map(parseOccurrence);
  return occurrences.every((occurrence) => occurrence !== null) ? occurrences : null;
}

/** Returns the strokes at `strokeIndexes`, skipping any index that is out of range. */
export function selectStrokes(
  strokes: readonly string[],
  strokeIndexes: readonly number[],
): string[] {
  return strokeIndexes.flatMap((index) => strokes[index] ?? []);
}

/** Returns the indexes of the strokes that belong to none of the item's parts. */
export function findUncoveredStrokes(item: {
  strokes: readonly string[];
  parts: readonly PartOccurrence[];
}): number[] {
  const coveredIndexes = new Set(item.parts.flatMap((part) => part.strokeIndexes));
  return [...item.strokes.keys()].filter((index) => !coveredIndexes.has(index));
}

/** Formats zero-based `strokeIndexes` as the one-based numbers of the content tables. */
export function formatStrokeNumbers(strokeIndexes: readonly number[]): string {
  return strokeIndexes.map((index) => index + 1).join(",");
}
