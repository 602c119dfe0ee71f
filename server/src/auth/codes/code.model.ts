import { Column, DataType, Model, PrimaryKey, Table } from "sequelize-typescript";

import type { StoredCode } from "./code.store.ts";

@Table({ tableName: "codes" })
export class CodeModel extends Model<StoredCode> {
  @PrimaryKey @Column(DataType.TEXT) declare emailHash: string;
  @Column(DataType.TEXT) declare codeHash: string;
  @Column(DataType.INTEGER) declare remainingAttempts: number;
  @Column(DataType.DATE) declare expiresAt: Date;
}
