import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** The editor's files, relative to the repository root. */
export const CONTENT_FILES = {
  keywords: "content/keywords.tsv",
  components: "content/components.tsv",
  parts: "content/parts.tsv",
  opening: "content/opening.tsv",
  notes: "content/notes.tsv",
  lookAlikes: "content/look-alikes.tsv",
  examples: "content/words/examples.tsv",
  commonWords: "content/words/common.tsv",
} as const;

export const STORY_DIRECTORY = "content/stories";
