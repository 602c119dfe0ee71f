import { Column, DataType, Model, PrimaryKey, Table } from "sequelize-typescript";

import type { DeletionRequest } from "./account.store.ts";

@Table({ tableName: "deletion_requests" })
export class DeletionRequestModel extends Model<DeletionRequest> {
  @PrimaryKey @Column(DataType.UUID) declare id: string;
  @Column(DataType.DATE) declare requestedAt: Date;
  @Column(DataType.DATE) declare expiresAt: Date;
  @Column(DataType.ARRAY(DataType.TEXT)) declare tokenHashes: string[];
}
