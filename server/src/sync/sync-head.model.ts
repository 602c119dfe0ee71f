import { COLLECTION_NAMES } from "@sumizora/core";
import { ForeignKeyConstraintError, type Transaction } from "sequelize";
import { Column, DataType, Model, PrimaryKey, Table } from "sequelize-typescript";

import { AccountNotFoundError } from "../accounts/account.store.ts";
import type { BigintColumn } from "../database/column-types.ts";
import type { SyncHead } from "./sync-store.ts";

export const SYNC_COLLECTIONS = ["reviews", ...COLLECTION_NAMES] as const;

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
export async function findSyncHead(
  key: SyncHeadKey,
  transaction?: Transaction,
): Promise<SyncHead | undefined> {
  const lock = transaction?.LOCK.UPDATE;
  const head = await SyncHeadModel.findOne({ where: key, raw: true, lock, transaction });
  if (!head) return undefined;
  return { cursor: Number(head.cursor), count: head.count, checksum: Number(head.checksum) };
}

interface HeadOperation<Result> {
  /** Resolves to undefined, and changes nothing, when the head's row is missing. */
  runOperation(): Promise<Result | undefined>;
  /** Derives the head from the collection's rows. */
  computeHead(): Promise<SyncHead>;
}

/**
 * Runs an operation that needs a head, and creates the head if it is missing: the collection may
 * be newer than the account, or the row may have been lost.
 */
export async function withSyncHead<Result>(
  key: SyncHeadKey,
  { runOperation, computeHead }: HeadOperation<Result>,
): Promise<Result> {
  const result = await runOperation();
  if (result !== undefined) return result;

  await insertSyncHead(key, await computeHead());
  const retryResult = await runOperation();
  if (retryResult === undefined) throw new AccountNotFoundError();
  return retryResult;
}

/** Keeps a head that a concurrent request has inserted. */
async function insertSyncHead(key: SyncHeadKey, head: SyncHead): Promise<void> {
  try {
    // Unlike `ignoreDuplicates`, this names the primary key. It therefore fails during a
    // pg_restore, which adds that key last, instead of inserting a duplicate of a restored row.
    await SyncHeadModel.bulkCreate([{ ...key, ...head }], { updateOnDuplicate: ["collection"] });
  } catch (error) {
    throw error instanceof ForeignKeyConstraintError ? new AccountNotFoundError() : error;
  }
}
