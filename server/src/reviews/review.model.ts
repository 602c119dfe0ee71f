import type { ExtraFields, ReviewResult } from "@sumizora/core";
import type { InferAttributes } from "sequelize";
import { Column, DataType, Model, PrimaryKey, Table } from "sequelize-typescript";

import type { BigintColumn } from "../database/column-types.ts";

@Table({ tableName: "reviews" })
export class ReviewModel extends Model<InferAttributes<ReviewModel>> {
  @PrimaryKey @Column(DataType.UUID) declare userId: string;
  @PrimaryKey @Column(DataType.UUID) declare id: string;
  @Column(DataType.BIGINT) declare sequence: BigintColumn;
  @Column(DataType.TEXT) declare kanjiId: string;
  @Column(DataType.TEXT) declare kind: string;
  @Column(DataType.TEXT) declare result: ReviewResult;
  @Column(DataType.INTEGER) declare durationMs: number;
  @Column(DataType.INTEGER) declare xp: number;
  @Column(DataType.DATE) declare at: Date;
  @Column(DataType.DATEONLY) declare day: string;
  @Column(DataType.BIGINT) declare order: BigintColumn;
  @Column(DataType.UUID) declare sessionId: string | null;
  @Column(DataType.JSON) declare extraFields: ExtraFields | null;
}
