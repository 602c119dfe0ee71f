import { Column, DataType, Model, PrimaryKey, Table } from "sequelize-typescript";

import type { StoredCode } from "./code.store.ts";

@Table({ tableName: "codes" })
export class CodeModel extends Model<StoredCode> {
  @PrimaryKey @Column(DataType.TEXT) declare emailHash: string;
  @PrimaryKey @Column(DataType.TEXT) declare sourceHash: string;
  @Column(DataType.TEXT) declare codeHash: string;
  @Column(DataType.INTEGER) declare sourceAttempts: number;
  @Column(DataType.INTEGER) declare sharedAttempts: number;
  @Column(DataType.TEXT) declare passwordHash: string | null;
  @Column(DataType.DATE) declare expiresAt: Date;
}
