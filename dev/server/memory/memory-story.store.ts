import { Injectable } from "@nestjs/common";
import type { StoryEdit } from "@sumizora/core";
import { planStoryMerge } from "@sumizora/server/stories/story-merge.ts";
import type { StoryStore } from "@sumizora/server/stories/story.store.ts";
import type { SequenceRange } from "@sumizora/server/sync/sync-store.ts";

import { listRange } from "./memory-collection.ts";
import { MemoryDatabase } from "./memory-database.ts";

@Injectable()
export class MemoryStoryStore implements StoryStore {
  constructor(private readonly database: MemoryDatabase) {}

  async mergeStories(userId: string, edits: StoryEdit[]) {
    const collection = this.database.getUser(userId).stories;
    const stored = [...collection.entries.values()].map((entry) => entry.row);
    const { head, changes, rejectedKanjiIds } = planStoryMerge(collection.head, stored, edits);
    collection.head = head;
    for (const change of changes) collection.entries.set(change.row.kanjiId, change);
    this.database.scheduleSave();
    return { rejectedKanjiIds };
  }

  async getHead(userId: string) {
    return this.database.getUser(userId).stories.head;
  }

  async listRows(userId: string, range: SequenceRange) {
    return listRange(this.database.getUser(userId).stories, range);
  }
}
