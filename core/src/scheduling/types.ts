import type { CatalogueIndex, KanjiSummary, Word } from "../catalogue/types.ts";
import type { ItemStates, LocalDate, WordStates } from "../progress/types.ts";
import type { RandomSource } from "../random.ts";

/** "standard" is the session behind Start. */
export const SESSION_MODES = ["standard", "strengthen"] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

export const SKILLS = ["meaning", "writing", "reading"] as const;
export type Skill = (typeof SKILLS)[number];

/** The items that exist, and what the learner has learned and may study. */
export interface StudyScope {
  catalogue: CatalogueIndex;
  itemStates: ItemStates;
  isLocked: (item: KanjiSummary) => boolean;
}

export interface WordScope extends StudyScope {
  /** Most useful first. */
  words: readonly Word[];
  wordStates: WordStates;
}

/** Items to teach ahead of the path, in order. */
export interface LessonChoices {
  /** From "Learn this next". They come first, and may take review slots. */
  pickedIds?: readonly string[];
  /** From "Learn next" on a set of kanji. They only reorder lessons. */
  queuedIds?: readonly string[];
}

export interface PlanOptions extends StudyScope, LessonChoices {
  dailySize: number;
  /** Epoch milliseconds. */
  now: number;
}

export interface SessionOptions extends PlanOptions {
  writingEnabled: boolean;
  guideAlwaysShown: boolean;
  today: LocalDate;
  random: RandomSource;
}
