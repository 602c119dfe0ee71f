import type { Kanji } from "../catalogue/types.ts";
import type { PartChoice, PartTreeLookup } from "./part-tree.ts";
import type { TermTable } from "./term-table.ts";
import type { Vocabulary } from "./typos.ts";
import type { Counter } from "./words/counters.ts";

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
  /** A digit for each item: its grade at school, or 0 for a component. */
  grades: string;
  /** Maps a kanji to the kanji that mean its opposite. */
  antonyms: Record<string, string>;
  /** The encoded meanings, readings and words that postings point into. */
  entries: string;
  meanings: TermTable;
  readings: TermTable;
  /** What a typo is corrected to. */
  englishVocabulary: Vocabulary;
  romajiVocabulary: Vocabulary;
  counters: Counter[];
  partGroups: PartGroup[];
  /** Maps a character or a name to an index into `partGroups`. */
  partGroupIndexesByName: Record<string, number>;
  /** For a part's index, the packed index of each item that shows it, once for each time it does. */
  hostsByShape: Record<number, string>;
  pickerPartIds: string[];
}

export interface SearchIndex extends IndexData {
  getItem(itemIndex: number): Kanji;
  getPartTree: PartTreeLookup;
}

/** Ignores inherited properties (never numbers), which the query "constructor" would read. */
export function getOwnValue(record: Record<string, number>, key: string): number | undefined {
  const value = record[key];
  return typeof value === "number" ? value : undefined;
}

type CharacterIndex = Pick<
  IndexData,
  "itemIds" | "itemIndexesByCharacter" | "standardIndexesByComponent"
>;

/** Returns the jōyō kanji that `character` stands for in text, or else `character`. */
export function toStandardForm(index: CharacterIndex, character: string): string {
  const itemIndex =
    getOwnValue(index.standardIndexesByComponent, character) ??
    getOwnValue(index.itemIndexesByCharacter, character);
  return itemIndex === undefined ? character : index.itemIds[itemIndex]!;
}
