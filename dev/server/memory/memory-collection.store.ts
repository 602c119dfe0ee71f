import { Injectable } from "@nestjs/common";
import type { CollectionEdit } from "@sumizora/core";
import type {
  CollectionScope,
  CollectionStore,
} from "@sumizora/server/collections/collection.store.ts";
import { planEditMerge } from "@sumizora/server/collections/edit-merge.ts";
import type { SequenceRange } from "@sumizora/server/sync/sync-store.ts";

import { createEmptyCollection, listRange } from "./memory-collection.ts";
import { MemoryDatabase } from "./memory-database.ts";

@Injectable()
export class MemoryCollectionStore implements CollectionStore {
  constructor(private readonly database: MemoryDatabase) {}

  async mergeEdits(scope: CollectionScope, edits: CollectionEdit[]) {
    const collection = this.getCollection(scope);
    const stored = [...collection.entries.values()].map((entry) => entry.row);
    const { head, changes, rejectedKeys } = planEditMerge(collection.head, stored, edits);
    collection.head = head;
    for (const change of changes) collection.entries.set(change.row.key, change);
    this.database.scheduleSave();
    return { rejectedKeys };
  }

  async getHead(scope: CollectionScope) {
    return this.getCollection(scope).head;
  }

  async listRows(scope: CollectionScope, range: SequenceRange) {
    return listRange(this.getCollection(scope), range);
  }

  private getCollection({ userId, collection }: CollectionScope) {
    return (this.database.getUser(userId)[collection] ??= createEmptyCollection());
  }
}
