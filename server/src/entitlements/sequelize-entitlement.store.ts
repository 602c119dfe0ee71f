import { Injectable } from "@nestjs/common";

import { EntitlementModel } from "./entitlement.model.ts";
import type { EntitlementStore, StoredEntitlement } from "./entitlement.store.ts";

@Injectable()
export class SequelizeEntitlementStore implements EntitlementStore {
  findEntitlement(userId: string): Promise<StoredEntitlement | null> {
    return EntitlementModel.findByPk(userId, { raw: true });
  }

  async saveEntitlement(userId: string, entitlement: StoredEntitlement): Promise<void> {
    await EntitlementModel.upsert({ ...entitlement, userId });
  }
}
