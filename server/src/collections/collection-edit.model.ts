import type { CollectionEdit } from "@sumizora/core";
import { Column, DataType, Model, PrimaryKey, Table } from "sequelize-typescript";

import type { BigintColumn } from "../database/column-types.ts";
import type { CollectionScope } from "./collection.store.ts";

type Attributes = CollectionScope & CollectionEdit & { sequence: number };

@Table({ tableName: "collection_edits" })
export class CollectionEditModel extends Model<Attributes> {
  @PrimaryKey @Column(DataType.UUID) declare userId: string;
  @PrimaryKey @Column(DataType.TEXT) declare collection: string;
  @PrimaryKey @Column(DataType.TEXT) declare key: string;
  @Column(DataType.BIGINT) declare sequence: BigintColumn;
  @Column(DataType.JSON) declare value: unknown;
  @Column(DataType.BIGINT) declare editedAt: BigintColumn;
}
