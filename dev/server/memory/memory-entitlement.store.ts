import { Injectable } from "@nestjs/common";
import type {
  EntitlementStore,
  StoredEntitlement,
} from "@sumizora/server/entitlements/entitlement.store.ts";

import { MemoryDatabase } from "./memory-database.ts";

@Injectable()
export class MemoryEntitlementStore implements EntitlementStore {
  constructor(private readonly database: MemoryDatabase) {}

  async findEntitlement(userId: string) {
    return this.database.getUser(userId).entitlement;
  }

  async saveEntitlement(userId: string, entitlement: StoredEntitlement) {
    this.database.getUser(userId).entitlement = entitlement;
    this.database.scheduleSave();
  }
}
