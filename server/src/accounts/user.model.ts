import type { SettingEdits } from "@sumizora/core";
import type { InferAttributes } from "sequelize";
import { Column, DataType, Model, PrimaryKey, Table } from "sequelize-typescript";

import type { StoredAccount } from "./account.store.ts";

@Table({ tableName: "users" })
export class UserModel extends Model<InferAttributes<UserModel>, StoredAccount> {
  @PrimaryKey @Column(DataType.UUID) declare id: string;
  @Column(DataType.TEXT) declare email: string;
  @Column(DataType.TEXT) declare passwordHash: string;
  @Column(DataType.DATE) declare createdAt: Date;
  @Column(DataType.JSONB) declare settings: SettingEdits;
}
