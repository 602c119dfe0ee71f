import type { ReviewResult } from "../contract/reviews.ts";

type Stage = "unseen" | "learning" | "known";

/** A calendar date in the learner's time zone, formatted as yyyy-MM-dd. */
export type LocalDate = string;

/** The state of one skill: an item's meaning, a kanji's writing or a word's reading. */
export interface Memory {
  /** In days. */
  stability: number;
  /** Epoch milliseconds. Null until the skill has been taught. */
  lastReviewedAt: number | null;
  lapses: number;
  /** Passes while due, since the last lapse. */
  consecutivePasses: number;
}

export interface MeaningState extends Memory {
  /** The first lesson and every recall. */
  reviews: number;
  recallPasses: number;
  /** The date when the item left the "unseen" stage. */
  learnedOn: LocalDate | null;
  /** The state that an "unmark" review restores. Null unless the item is marked as known. */
  stateBeforeMark: MeaningState | null;
}

export interface WritingState extends Memory {
  /** The date of the first writing pass. */
  tracedOn: LocalDate;
}

export interface ItemState extends MeaningState {
  kanjiId: string;
  stage: Stage;
  /** From 0 to 1. */
  mastery: number;
  writingPasses: number;
  /** Null until the first writing pass. */
  writing: WritingState | null;
  /** True from a failed writing card until the item's next recall. */
  needsRecall: boolean;
  /** Look-alikes that were written in place of this item, until its writing is reliable again. */
  mistakenForIds: readonly string[];
  /** The highest `order` among the item's applied reviews. */
  lastOrder: number;
}

export interface WordState extends Memory {
  /** Null until the word has been asked. */
  lastResult: ReviewResult | null;
  /** The highest `order` among the word's applied reviews. */
  lastOrder: number;
}

/**
 * Keyed by kanji id. An item with no entry is unseen, and so is one that has only been written.
 * Ids that the catalogue lacks, from another release of the dataset, may be present.
 */
export type ItemStates = ReadonlyMap<string, ItemState>;

/** Keyed by word id. A word with no entry has never been shown. */
export type WordStates = ReadonlyMap<string, WordState>;

export interface ActivityTotals {
  reviews: number;
  xp: number;
  durationMs: number;
}

/** A period within one local date. */
export interface DayPeriod {
  date: LocalDate;
  /** The IANA zone of `date`. Null for reviews that do not state theirs. */
  timeZone: string | null;
  /** Epoch milliseconds. */
  firstAt: number;
  lastAt: number;
}

/** The reviews of one date in one time zone. */
export interface DayActivity extends DayPeriod, ActivityTotals {
  /** The time that each session took on this day, sorted by its abbreviated id. */
  sessions: readonly (readonly [key: string, durationMs: number])[];
}

/** Everything that is derived from the review log. Immutable. */
export interface Progress {
  itemStates: ItemStates;
  wordStates: WordStates;
  /** Keyed by date and time zone. Holds only days with a review, in no particular order. */
  days: ReadonlyMap<string, DayActivity>;
  totals: ActivityTotals;
}

export interface ZonedTime {
  /** Epoch milliseconds. */
  now: number;
  /** An IANA name. */
  timeZone: string;
}

export interface Streak {
  current: number;
  longest: number;
  lastActiveDate: LocalDate | null;
}
