import type { Point } from "../writing/point.ts";
import type { OtherKanji } from "./words/dictionary.ts";
import type { Headword, TextWord, WordMatch } from "./words/types.ts";

/** An item and why it matched. */
export interface SearchResult {
  id: string;
  kind:
    | "character"
    | "variant"
    | "meaning"
    | "partName"
    | "reading"
    | "word"
    | "parts"
    | "topic"
    | "filter";
  /**
   * What matched: the typed character, a meaning, a part name, a reading, a word
   * ("学校 がっこう school"), part ids ("木 目") or a topic. Empty for a filter alone.
   */
  text: string;
}

export interface SearchFilter {
  type: "level" | "strokes" | "grade";
  value: number;
  /** Greater than `value` for a range of strokes. */
  maxValue: number;
  /** The query without this filter. */
  remainingQuery: string;
}

export interface SearchAnswer {
  /** What `find` returns. */
  results: SearchResult[];
  /** The few words that the query most likely means, or those of a sentence in kana or romaji. */
  words: WordMatch[];
  filters: SearchFilter[];
  /** The typed kanji that are neither an item nor a variant of one. */
  otherKanji: string[];
  /** True when the query has words in kanji, which only `splitIntoWords` can read. */
  hasWrittenWords: boolean;
}

export interface PartSelection {
  results: SearchResult[];
  /** The parts that still leave a result when added to the selection. */
  combinablePartIds: ReadonlySet<string>;
}

/** What needs the dictionary, which is larger than the index. */
export interface TextReader {
  /** Returns the words of Japanese `text` in order, without particles and punctuation. */
  splitIntoWords(text: string): TextWord[];
  lookUpWord(text: string, reading: string): Headword | undefined;
  /** Describes a kanji that is not a jōyō kanji. */
  describeKanji(character: string): OtherKanji | undefined;
}

export interface Finder {
  /** Returns every match, best first. A query for which `isQueryTooLong` is true has none. */
  find(query: string): SearchResult[];
  answerQuery(query: string): SearchAnswer;
  /** Returns a word that `answerQuery` finds by its reading. `TextReader` has the others. */
  lookUpWord(text: string, reading: string): Headword | undefined;
  /** Loads the dictionary. On the web it is a download. */
  loadTextReader(): Promise<TextReader>;
  /** Loads the dictionary, then calls its reader. */
  splitIntoWords(text: string): Promise<TextWord[]>;
  /** Returns the items that look like `strokes`, in any stroke order and at any size. */
  findDrawn(strokes: Point[][]): { id: string }[];
  /** Returns the items that show these parts. A part that is listed twice must occur twice. */
  findByParts(partIds: readonly string[]): PartSelection;
  /** Returns the id of the item that `text` is a form of, such as 学 for 學. */
  resolveId(text: string): string | undefined;
  /** Returns the jōyō kanji that `character` stands for in text: 竜 for the component 龍. */
  resolveKanjiId(character: string): string | undefined;
  /** The parts that a picker offers, by stroke count and then by frequency of use. */
  pickerPartIds: readonly string[];
}
