import { Injectable } from "@nestjs/common";
import {
  type CollectionBatchResponse,
  type CollectionEdit,
  type CollectionPage,
  COLLECTIONS,
} from "@sumizora/core";

import { readPage } from "../sync/sync-store.ts";
import { type CollectionScope, CollectionStore } from "./collection.store.ts";

const BATCHES_PER_PAGE = 4;

@Injectable()
export class CollectionsService {
  constructor(private readonly collectionStore: CollectionStore) {}

  uploadEdits(scope: CollectionScope, edits: CollectionEdit[]): Promise<CollectionBatchResponse> {
    return this.collectionStore.mergeEdits(scope, edits);
  }

  async downloadEdits(scope: CollectionScope, after: number): Promise<CollectionPage> {
    const limit = COLLECTIONS[scope.collection].batchSize * BATCHES_PER_PAGE;
    const { rows: edits, ...page } = await readPage(this.collectionStore, scope, { after, limit });
    return { edits, ...page };
  }
}
