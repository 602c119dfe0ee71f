import type { Point } from "../writing/point.ts";

/** An item and why it matched. */
export interface SearchResult {
  id: string;
  kind: "character" | "variant" | "meaning" | "partName" | "reading" | "word" | "parts";
  /**
   * What matched: the typed character, a meaning, a part name, a reading, a word
   * ("学校 がっこう school") or part ids ("木 目").
   */
  text: string;
}

export interface PartSelection {
  results: SearchResult[];
  /** The parts that still leave a result when added to the selection. */
  combinablePartIds: ReadonlySet<string>;
}

export interface Finder {
  /** Returns every match, best first. A query for which `isQueryTooLong` is true has none. */
  find(query: string): SearchResult[];
  /** Returns the items that look like `strokes`, in any stroke order and at any size. */
  findDrawn(strokes: Point[][]): { id: string }[];
  /** Returns the items that contain exactly these parts at any depth, not their other forms. */
  findByParts(partIds: readonly string[]): PartSelection;
  /** Returns the id of the item that `text` is a form of, such as 学 for 學. */
  resolveId(text: string): string | undefined;
  /** The parts that a picker offers, by stroke count and then by frequency of use. */
  pickerPartIds: readonly string[];
}
