import type { CollectionBatchResponse, CollectionEdit, CollectionName } from "@sumizora/core";

import { SyncStore } from "../sync/sync-store.ts";

export type CollectionScope = { userId: string; collection: CollectionName };

export abstract class CollectionStore extends SyncStore<CollectionEdit, CollectionScope> {
  /** Atomically applies the result of `planEditMerge`. */
  abstract mergeEdits(
    scope: CollectionScope,
    edits: CollectionEdit[],
  ): Promise<CollectionBatchResponse>;
}
