import type { CatalogueIndex, KanjiSummary } from "../catalogue/types.ts";
import type { ItemStates } from "../progress/types.ts";
import type { RandomSource } from "../random.ts";

export const CARD_KINDS = ["lesson", "recall", "writing"] as const;

export interface SessionCard {
  kanjiId: string;
  kind: (typeof CARD_KINDS)[number];
}

/** "standard" is the session behind Start. "strengthen" has no lessons. */
export type SessionMode = "standard" | "strengthen";

/** The items that exist, and what the learner has learned and may study. */
export interface StudyScope {
  catalogue: CatalogueIndex;
  itemStates: ItemStates;
  isLocked: (item: KanjiSummary) => boolean;
}

export interface SessionOptions extends StudyScope {
  dailySize: number;
  writingEnabled: boolean;
  /** Items to teach ahead of the path, highest priority first. */
  priorityIds?: readonly string[];
  /** Epoch milliseconds. */
  now: number;
  random: RandomSource;
}
