import type { PlanId } from "@sumizora/core";
import { Column, DataType, Model, PrimaryKey, Table } from "sequelize-typescript";

import type { StoredEntitlement } from "./entitlement.store.ts";

@Table({ tableName: "entitlements" })
export class EntitlementModel extends Model<StoredEntitlement & { userId: string }> {
  @PrimaryKey @Column(DataType.UUID) declare userId: string;
  @Column(DataType.TEXT) declare status: StoredEntitlement["status"];
  @Column(DataType.TEXT) declare plan: PlanId;
  @Column(DataType.DATE) declare currentPeriodEnd: Date;
}
