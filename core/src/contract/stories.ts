import { z } from "zod";

import { createEditSchema } from "./edits.ts";
import { addToDigest, downloadPageSchema, EMPTY_DIGEST, type SyncDigest } from "./sync.ts";
import { kanjiIdSchema, storableTextSchema } from "./text.ts";

export const MAX_OWN_STORY_LENGTH = 500;
export const MAX_OWN_STORY_COUNT = 5_000;
export const MAX_STORY_BATCH_SIZE = 50;
export const STORY_PAGE_SIZE = 200;

export const ownStoryTextSchema = storableTextSchema
  .trim()
  .min(1, "Write a few words first.")
  .max(MAX_OWN_STORY_LENGTH, `Keep your story to ${MAX_OWN_STORY_LENGTH} characters.`);

/** A null value restores the bundled story. It is kept so that other devices learn of the reset. */
export const storyEditSchema = createEditSchema(ownStoryTextSchema.nullable()).extend({
  kanjiId: kanjiIdSchema,
});

export const storyBatchRequestSchema = z.array(storyEditSchema).max(MAX_STORY_BATCH_SIZE);

export const storyBatchResponseSchema = z.object({
  /** Edits that were not stored because the account has MAX_OWN_STORY_COUNT stories. */
  rejectedKanjiIds: z.array(z.string()),
});

export const storyPageSchema = downloadPageSchema.extend({ stories: z.array(storyEditSchema) });

export type StoryEdit = z.infer<typeof storyEditSchema>;
export type StoryBatchResponse = z.infer<typeof storyBatchResponseSchema>;
export type StoryPage = z.infer<typeof storyPageSchema>;

/** `stories` holds the current edit of each kanji, resets included. */
export function getStoryDigest(stories: readonly Omit<StoryEdit, "value">[]): SyncDigest {
  const versionIds = stories.map(({ kanjiId, editedAt }) => `${kanjiId}:${editedAt}`);
  return addToDigest(EMPTY_DIGEST, versionIds);
}
