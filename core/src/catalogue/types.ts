import type { Rival } from "../writing/rivals/types.ts";

/** In study order: N5 first. */
export const JLPT_LEVELS = [5, 4, 3, 2, 1] as const;
export type JlptLevel = (typeof JLPT_LEVELS)[number];

type Tier = "free" | "paid";

/** An item's location in the constellation. The origin is the centre of the layout. */
export interface StarPosition {
  x: number;
  y: number;
}

/** The fields that scheduling, statistics, the constellation and list rows need. */
export interface KanjiSummary {
  /** The character. */
  id: string;
  /** Equal to `meanings[0]`. */
  keyword: string;
  /** The name in other items' stories, where it differs from the keyword. */
  partName?: string;
  /** Null for components that are not jōyō kanji. */
  jlptLevel: JlptLevel | null;
  strokeCount: number;
  /** Distinct direct components, in writing order. */
  componentIds: string[];
  /** True for components that are not jōyō kanji. */
  isRadical: boolean;
  /** The base item of a variant form, such as 人 for 亻. Not a prerequisite. */
  formOfId?: string;
  /** One-based position in the path. */
  pathOrder: number;
  tier: Tier;
  /** False when a bundled Japanese font lacks the character, which is then drawn from `strokes`. */
  hasFontGlyph: boolean;
  star: StarPosition;
}

/** One occurrence of a component: 林 has two of 木. */
export interface PartOccurrence {
  id: string;
  /** Zero-based indexes into the host's `strokes`. */
  strokeIndexes: number[];
}

/** A range of `story`, in UTF-16 offsets, that holds a component's name or the keyword. */
interface StoryHighlight {
  start: number;
  end: number;
  /** Null for the item's own keyword or part name. */
  componentId: string | null;
}

/** One kanji of a word, a run of kana, or several kanji that are read as a whole (今日). */
export interface WordSegment {
  text: string;
  /** Equal to `text` for a run of kana. */
  reading: string;
  /** The on or kun reading that `reading` is a form of: ガク for がっ. Absent if irregular. */
  dictionaryReading?: string;
}

export interface Word {
  /** `${text}:${reading}`, which no edit of a gloss or an order changes. */
  id: string;
  text: string;
  reading: string;
  gloss: string;
  segments: WordSegment[];
  /** Distinct, in written order. */
  kanjiIds: string[];
  /** One-based position in the order of usefulness. */
  rank: number;
  /** Input for text-to-speech: the written form if it has only one reading, otherwise kana. */
  speechText: string;
}

export type ReadingType = "on" | "kun";

export interface MainReading {
  type: ReadingType;
  /** In the notation of `onReadings` and `kunReadings`. */
  text: string;
  /** The one of the kanji's words that demonstrates this reading. */
  word?: Word;
}

export interface Kanji extends KanjiSummary {
  meanings: string[];
  /** Other characters that people type for this item: 叱 for 𠮟, イ for 亻. */
  aliases: string[];
  /** Katakana, main readings first. Components that are not jōyō kanji have no readings. */
  onReadings: string[];
  /** Hiragana, main readings first. A dot precedes okurigana (やす.む); a hyphen marks an affix (あま-). */
  kunReadings: string[];
  mainOnReadingCount: number;
  mainKunReadingCount: number;
  /** The readings to learn first, most useful first. */
  mainReadings: MainReading[];
  /** The component that gives this kanji an on reading: 青 for 晴. */
  soundPartId?: string;
  /** The main on reading that the sound part gives: セイ for 晴. */
  soundPartReading?: string;
  /** SVG paths in the 0-109 box, in stroke order. */
  strokes: string[];
  parts: PartOccurrence[];
  /** Plain text. */
  story: string;
  storyHighlights: StoryHighlight[];
  /** The first shows the keyword and the first main reading. */
  words: Word[];
  /** Items that have this one as a direct component, in path order. */
  usedInIds: string[];
  /** Kanji that share this one's main component, in path order, without its look-alikes. */
  siblingIds: string[];
  lookAlikeIds: string[];
  /** The items that the writing check tells this one from. */
  rivals: Rival[];
  /** How the handwritten form differs from print. */
  formNote?: string;
  /** What a part stands for, where its name misleads: 月 is flesh in 肌. */
  partNote?: string;
}

export interface ItemTable<Item extends KanjiSummary> {
  /** In path order. */
  items: readonly Item[];
  itemsById: ReadonlyMap<string, Item>;
}

/** The small part of the dataset that is available synchronously at launch. */
export type CatalogueIndex = ItemTable<KanjiSummary>;

export interface Catalogue extends ItemTable<Kanji> {
  /** Every kanji's words, by rank. */
  words: readonly Word[];
  wordsById: ReadonlyMap<string, Word>;
  /** The jōyō kanji of each old or variant form: 学 for 學. */
  idsByVariant: ReadonlyMap<string, string>;
}
