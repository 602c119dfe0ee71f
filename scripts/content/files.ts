import path from "node:path";

import { JLPT_LEVELS } from "../../core/src/catalogue/types.ts";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** The editor's files, relative to the repository root. */
export const CONTENT_FILES = {
  keywords: "content/keywords.tsv",
  components: "content/components.tsv",
  parts: "content/parts.tsv",
  opening: "content/opening.tsv",
  notes: "content/notes.tsv",
  lookAlikes: "content/look-alikes.tsv",
  soundParts: "content/sound-parts.tsv",
  examples: "content/words/examples.tsv",
  irregularReadings: "content/words/irregular.tsv",
  commonWords: "content/words/common.tsv",
} as const;

/** The tables of each kanji's main readings and words. */
export const WORD_FILES = JLPT_LEVELS.map((level) => `content/words/n${level}.tsv`);

export const STORY_DIRECTORY = "content/stories";
