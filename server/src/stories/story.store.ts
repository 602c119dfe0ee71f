import type { StoryBatchResponse, StoryEdit } from "@sumizora/core";

import { SyncStore } from "../sync/sync-store.ts";

export abstract class StoryStore extends SyncStore<StoryEdit> {
  /** Atomically applies the result of `planStoryMerge`. */
  abstract mergeStories(userId: string, edits: StoryEdit[]): Promise<StoryBatchResponse>;
}
