import { Column, DataType, Model, PrimaryKey, Table } from "sequelize-typescript";

import type { RateLimitCounter } from "./rate-limit.store.ts";

@Table({ tableName: "rate_limits" })
export class RateLimitModel extends Model<RateLimitCounter> {
  @PrimaryKey @Column(DataType.TEXT) declare subjectHash: string;
  @PrimaryKey @Column(DataType.TEXT) declare ruleHash: string;
  @Column(DataType.INTEGER) declare hitCount: number;
  @Column(DataType.DATE) declare expiresAt: Date;
}
