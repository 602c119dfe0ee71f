import { packIntegers, readInteger } from "./packed-integers.ts";
import { COST_UNIT } from "./term-table.ts";
import { type Headword, WORD_CLASSES, type WordClass } from "./words/types.ts";

export const ENTRY_KINDS = ["meaning", "partName", "reading", "word", "topic"] as const;

/** Something that a learner may know about one or more items. */
export interface Entry {
  kind: (typeof ENTRY_KINDS)[number];
  text: string;
  itemIndexes: number[];
  /** Of a word, or of a reading with okurigana. */
  wordClass?: WordClass;
  isUsuallyKana?: boolean;
}

export const MAX_ENTRY_ITEM_COUNT = 0b11111;

/**
 * An encoded entry is a packed header, its packed item indexes, its text and its packed grammar.
 * From the lowest bit, the header has an index into ENTRY_KINDS (3 bits), the item count (5 bits)
 * and the text length (7 bits).
 */
export function encodeEntry({ kind, text, itemIndexes, wordClass, isUsuallyKana }: Entry): string {
  const header = ENTRY_KINDS.indexOf(kind) | (itemIndexes.length << 3) | (text.length << 8);
  const grammar = (WORD_CLASSES.indexOf(wordClass ?? "noun") << 1) | (isUsuallyKana ? 1 : 0);
  return packIntegers([header, ...itemIndexes]) + text + packIntegers([grammar]);
}

/** Returns the entry that `posting` points to. */
export function readEntry(entries: string, posting: number): Required<Entry> {
  const start = posting % COST_UNIT;
  const header = readInteger(entries, start);
  const textStart = start + 1 + ((header >> 3) & MAX_ENTRY_ITEM_COUNT);
  const textEnd = textStart + (header >> 8);
  const grammar = readInteger(entries, textEnd);
  const itemIndexes: number[] = [];
  for (let offset = start + 1; offset < textStart; offset++) {
    itemIndexes.push(readInteger(entries, offset));
  }
  return {
    kind: ENTRY_KINDS[header & 0b111]!,
    text: entries.slice(textStart, textEnd),
    itemIndexes,
    wordClass: WORD_CLASSES[grammar >> 1]!,
    isUsuallyKana: (grammar & 1) === 1,
  };
}

/** Returns the text of a word's entry: "学校 がっこう school". */
export function formatWordEntry({ text, reading, gloss }: Headword): string {
  return `${text} ${reading} ${gloss}`;
}

export function parseWordEntry(entryText: string): Headword {
  const [text = "", reading = "", ...glossWords] = entryText.split(" ");
  return { text, reading, gloss: glossWords.join(" ") };
}
