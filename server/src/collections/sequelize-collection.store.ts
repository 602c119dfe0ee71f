import { Injectable } from "@nestjs/common";
import {
  type CollectionBatchResponse,
  type CollectionEdit,
  getCollectionDigest,
} from "@sumizora/core";
import { Sequelize } from "sequelize-typescript";

import { createRangeQuery } from "../sync/range-query.ts";
import { findSyncHead, SyncHeadModel, withSyncHead } from "../sync/sync-head.model.ts";
import {
  FULL_RANGE,
  type Sequenced,
  type SequenceRange,
  type SyncHead,
} from "../sync/sync-store.ts";
import { CollectionEditModel } from "./collection-edit.model.ts";
import type { CollectionScope, CollectionStore } from "./collection.store.ts";
import { planEditMerge } from "./edit-merge.ts";

@Injectable()
export class SequelizeCollectionStore implements CollectionStore {
  constructor(private readonly sequelize: Sequelize) {}

  mergeEdits(scope: CollectionScope, edits: CollectionEdit[]): Promise<CollectionBatchResponse> {
    return withSyncHead(scope, {
      runOperation: () => this.mergeUnderHeadLock(scope, edits),
      computeHead: () => this.computeHead(scope),
    });
  }

  getHead(scope: CollectionScope): Promise<SyncHead> {
    return withSyncHead(scope, {
      runOperation: () => findSyncHead(scope),
      computeHead: () => this.computeHead(scope),
    });
  }

  async listRows(
    scope: CollectionScope,
    range: SequenceRange,
  ): Promise<Sequenced<CollectionEdit>[]> {
    const records = await CollectionEditModel.findAll(createRangeQuery(scope, range));
    return records.map((record) => ({ sequence: Number(record.sequence), row: toEdit(record) }));
  }

  private mergeUnderHeadLock(scope: CollectionScope, edits: CollectionEdit[]) {
    return this.sequelize.transaction(async (transaction) => {
      const head = await findSyncHead(scope, transaction);
      if (!head) return undefined;
      const records = await CollectionEditModel.findAll({
        where: { ...scope, key: edits.map((edit) => edit.key) },
        raw: true,
        transaction,
      });

      const merge = planEditMerge(head, records.map(toEdit), edits);
      await CollectionEditModel.bulkCreate(
        merge.changes.map(({ sequence, row }) => ({ ...row, ...scope, sequence })),
        { updateOnDuplicate: ["sequence", "value", "editedAt"], transaction },
      );
      await SyncHeadModel.update(merge.head, { where: scope, transaction });
      return { rejectedKeys: merge.rejectedKeys };
    });
  }

  private async computeHead(scope: CollectionScope): Promise<SyncHead> {
    const entries = await this.listRows(scope, FULL_RANGE);
    const digest = getCollectionDigest(entries.map(({ row }) => row));
    return { cursor: entries.at(-1)?.sequence ?? 0, ...digest };
  }
}

function toEdit({ key, value, editedAt }: CollectionEditModel): CollectionEdit {
  return { key, value, editedAt: Number(editedAt) };
}
