export type Stage = "unseen" | "learning" | "known";

export interface ItemState {
  kanjiId: string;
  stage: Stage;
  /** In days. */
  stability: number;
  /** Epoch milliseconds. */
  lastReviewedAt: number | null;
  reviews: number;
  lapses: number;
  writingPasses: number;
  /** From 0 to 1. */
  mastery: number;
}

/** Keyed by kanji id. An item with no entry is unseen. */
export type ItemStates = ReadonlyMap<string, ItemState>;
