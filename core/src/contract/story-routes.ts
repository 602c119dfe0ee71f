import { z } from "zod";

import { COLLECTIONS, createCollectionEditSchema } from "./collections.ts";
import { downloadPageSchema } from "./sync.ts";

// The /stories routes serve the stories collection, with `kanjiId` in place of `key`.

const storyEditSchema = createCollectionEditSchema(COLLECTIONS.stories)
  .omit({ key: true })
  .extend({ kanjiId: COLLECTIONS.stories.keySchema });

export const storyBatchRequestSchema = z.array(storyEditSchema).max(COLLECTIONS.stories.batchSize);
export const storyBatchResponseSchema = z.object({ rejectedKanjiIds: z.array(z.string()) });
export const storyPageSchema = downloadPageSchema.extend({ stories: z.array(storyEditSchema) });

export type StoryEdit = z.infer<typeof storyEditSchema>;
export type StoryBatchResponse = z.infer<typeof storyBatchResponseSchema>;
