import { Injectable } from "@nestjs/common";
import type { StoryBatchResponse, StoryEdit } from "@sumizora/core";
import { Sequelize } from "sequelize-typescript";

import { createRangeQuery } from "../sync/range-query.ts";
import { readSyncHead, SyncHeadModel } from "../sync/sync-head.model.ts";
import type { Sequenced, SequenceRange, SyncHead } from "../sync/sync-store.ts";
import { planStoryMerge } from "./story-merge.ts";
import { StoryModel } from "./story.model.ts";
import type { StoryStore } from "./story.store.ts";

@Injectable()
export class SequelizeStoryStore implements StoryStore {
  constructor(private readonly sequelize: Sequelize) {}

  mergeStories(userId: string, edits: StoryEdit[]): Promise<StoryBatchResponse> {
    return this.sequelize.transaction(async (transaction) => {
      const headKey = { userId, collection: "stories" } as const;
      const head = await readSyncHead(headKey, transaction);
      const records = await StoryModel.findAll({
        where: { userId, kanjiId: edits.map((edit) => edit.kanjiId) },
        transaction,
      });

      const merge = planStoryMerge(head, records.map(toStoryEdit), edits);
      await StoryModel.bulkCreate(
        merge.changes.map(({ sequence, row }) => ({ ...row, userId, sequence })),
        { updateOnDuplicate: ["sequence", "value", "editedAt"], transaction },
      );
      await SyncHeadModel.update(merge.head, { where: headKey, transaction });
      return { rejectedKanjiIds: merge.rejectedKanjiIds };
    });
  }

  getHead(userId: string): Promise<SyncHead> {
    return readSyncHead({ userId, collection: "stories" });
  }

  async listRows(userId: string, range: SequenceRange): Promise<Sequenced<StoryEdit>[]> {
    const records = await StoryModel.findAll(createRangeQuery(userId, range));
    return records.map((record) => ({
      sequence: Number(record.sequence),
      row: toStoryEdit(record),
    }));
  }
}

function toStoryEdit({ kanjiId, value, editedAt }: StoryModel): StoryEdit {
  return { kanjiId, value, editedAt: Number(editedAt) };
}
