import type { Transaction } from "sequelize";
import { Column, DataType, Model, PrimaryKey, Table } from "sequelize-typescript";

import { AccountNotFoundError } from "../accounts/account.store.ts";
import type { BigintColumn } from "../database/column-types.ts";
import type { SyncHead } from "./sync-store.ts";

export const SYNC_COLLECTIONS = ["reviews", "stories"] as const;

type SyncHeadKey = { userId: string; collection: (typeof SYNC_COLLECTIONS)[number] };

@Table({ tableName: "sync_heads" })
export class SyncHeadModel extends Model<SyncHeadKey & SyncHead> {
  @PrimaryKey @Column(DataType.UUID) declare userId: string;
  @PrimaryKey @Column(DataType.TEXT) declare collection: string;
  @Column(DataType.BIGINT) declare cursor: BigintColumn;
  @Column(DataType.INTEGER) declare count: number;
  @Column(DataType.BIGINT) declare checksum: BigintColumn;
}

/** With a `transaction`, the row stays locked until that transaction ends. */
export async function readSyncHead(key: SyncHeadKey, transaction?: Transaction): Promise<SyncHead> {
  const lock = transaction?.LOCK.UPDATE;
  const head = await SyncHeadModel.findOne({ where: key, raw: true, lock, transaction });
  if (!head) throw new AccountNotFoundError();
  return { cursor: Number(head.cursor), count: head.count, checksum: Number(head.checksum) };
}
