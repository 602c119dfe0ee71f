import type { StoryEdit } from "@sumizora/core";
import { Column, DataType, Model, PrimaryKey, Table } from "sequelize-typescript";

import type { BigintColumn } from "../database/column-types.ts";

@Table({ tableName: "stories" })
export class StoryModel extends Model<StoryEdit & { userId: string; sequence: number }> {
  @PrimaryKey @Column(DataType.UUID) declare userId: string;
  @PrimaryKey @Column(DataType.TEXT) declare kanjiId: string;
  @Column(DataType.BIGINT) declare sequence: BigintColumn;
  @Column(DataType.TEXT) declare value: string | null;
  @Column(DataType.BIGINT) declare editedAt: BigintColumn;
}
