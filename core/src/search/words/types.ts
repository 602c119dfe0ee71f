export const WORD_CLASSES = [
  "noun",
  /** A noun that する makes a verb of. */
  "verbalNoun",
  /** An adverb, a pronoun or a word of time. Unlike a noun, it takes no suffix. */
  "adverbial",
  "ichidan",
  "godan",
  "kuru",
  "suru",
  "adjective",
  "prefix",
  "suffix",
  "name",
] as const;
export type WordClass = (typeof WORD_CLASSES)[number];

/** A word in its dictionary form. */
export interface Headword {
  text: string;
  reading: string;
  gloss: string;
}

export interface WordMatch {
  headword: Headword;
  /** The inflections that were undone, from the stem outwards: "negative", "past". */
  forms: readonly string[];
}

/** A word of a text, between UTF-16 offsets. */
export interface TextWord extends WordMatch {
  start: number;
  end: number;
  /** Of the text as written, with its endings. */
  reading: string;
}

export interface LexiconEntry extends Headword {
  wordClass: WordClass;
  /** How unlikely it is that the looked-up text means this word: 0 for the commonest words. */
  cost: number;
}

/** Returns the words that are written or read as `text`. */
export type Lexicon = (text: string) => LexiconEntry[];
