type Stage = "unseen" | "learning" | "known";

/** A calendar date in the learner's time zone, formatted as yyyy-MM-dd. */
export type LocalDate = string;

export interface ItemState {
  kanjiId: string;
  stage: Stage;
  /** In days. */
  stability: number;
  /** Epoch milliseconds. */
  lastReviewedAt: number | null;
  /** The first lesson and every recall card. */
  reviews: number;
  /** Failed recall cards. */
  lapses: number;
  recallPasses: number;
  writingPasses: number;
  /** From 0 to 1. */
  mastery: number;
  /** The date when the item left the "unseen" stage. */
  learnedOn: LocalDate | null;
  /** The highest `order` among the item's applied reviews. */
  lastOrder: number;
}

/**
 * Keyed by kanji id. An item with no entry is unseen, and so is one that has only been written.
 * Ids that the catalogue lacks, from another release of the dataset, may be present.
 */
export type ItemStates = ReadonlyMap<string, ItemState>;

export interface ActivityTotals {
  reviews: number;
  xp: number;
  durationMs: number;
}

export interface DayActivity extends ActivityTotals {
  /** The time that each session took on this day, sorted by its abbreviated id. */
  sessions: readonly (readonly [key: string, durationMs: number])[];
}

/** Everything that is derived from the review log. Immutable. */
export interface Progress {
  itemStates: ItemStates;
  /** Holds only dates with at least one review, in no particular order. */
  days: ReadonlyMap<LocalDate, DayActivity>;
  totals: ActivityTotals;
}

export interface Streak {
  current: number;
  longest: number;
  lastActiveDate: LocalDate | null;
}
