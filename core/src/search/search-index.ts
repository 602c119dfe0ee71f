import type { PartTreeLookup } from "./part-tree.ts";
import type { TermTable } from "./term-table.ts";
import type { Vocabulary } from "./typos.ts";

export const ENTRY_KINDS = ["meaning", "partName", "reading", "word"] as const;

/** The parts that one typed character or name stands for, such as 水 and 氵 for "water". */
export interface PartChoice {
  /** The first `literalCount` are what was typed; the rest are other forms and look-alikes. */
  partIndexes: number[];
  literalCount: number;
}

export interface PartGroup extends PartChoice {
  /** The packed indexes of the items that contain one of the parts, best first. */
  hosts: string;
  /** The packed index of the part that each host contains. */
  hostParts: string;
}

/**
 * What `npm run content` builds. It is searched as it is, with no parsing after the import, and
 * refers to an item by its index in `itemIds`.
 */
export interface IndexData {
  /** Commonest first, so that a lower index wins a tie. */
  itemIds: string[];
  /** Has each item's own character and its variants. */
  itemIndexesByCharacter: Record<string, number>;
  /** For a component that is also a variant: 龍 is a part of 襲, but in text it is 竜. */
  standardIndexesByComponent: Record<string, number>;
  /**
   * The meanings, readings and words that postings point into. An entry is a packed header, the
   * packed indexes of its items, and its text. From the lowest bit, the header has an index into
   * ENTRY_KINDS (2 bits), the item count (4 bits) and the text length.
   */
  entries: string;
  meanings: TermTable;
  readings: TermTable;
  vocabulary: Vocabulary;
  partGroups: PartGroup[];
  /** Maps a character or a name to an index into `partGroups`. */
  partGroupIndexesByName: Record<string, number>;
  pickerPartIds: string[];
}

export interface SearchIndex extends IndexData {
  getPartTree: PartTreeLookup;
}

/** Ignores inherited properties (never numbers), which the query "constructor" would read. */
export function getOwnValue(record: Record<string, number>, key: string): number | undefined {
  const value = record[key];
  return typeof value === "number" ? value : undefined;
}
