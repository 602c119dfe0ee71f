import path from "node:path";

import { JLPT_LEVELS, type JlptLevel } from "../../core/src/catalogue/types.ts";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** The content tables, relative to the repository root. */
export const CONTENT_FILES = {
  keywords: "content/keywords.tsv",
  components: "content/components.tsv",
  parts: "content/parts.tsv",
  opening: "content/opening.tsv",
  notes: "content/notes.tsv",
  partNotes: "content/part-notes.tsv",
  lookAlikes: "content/look-alikes.tsv",
  soundParts: "content/sound-parts.tsv",
  irregularReadings: "content/words/irregular.tsv",
  homographs: "content/words/homographs.tsv",
  commonWords: "content/words/common.tsv",
} as const;

/** Returns the table of main readings and words for the kanji of `level`. */
export function getWordFile(level: JlptLevel): string {
  return `content/words/n${level}.tsv`;
}

export const WORD_FILES = JLPT_LEVELS.map(getWordFile);

export const STORY_DIRECTORY = "content/stories";
