import { Column, DataType, Model, PrimaryKey, Table } from "sequelize-typescript";

import type { StoredToken } from "./token.store.ts";

@Table({ tableName: "tokens" })
export class TokenModel extends Model<StoredToken> {
  @PrimaryKey @Column(DataType.TEXT) declare tokenHash: string;
  @Column(DataType.UUID) declare userId: string;
  @Column(DataType.DATE) declare expiresAt: Date;
}
