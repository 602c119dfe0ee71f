import type { Entitlement, PlanId } from "@sumizora/core";

/** The billing state as recorded. The reported status also depends on the current time. */
export interface StoredEntitlement {
  status: Exclude<Entitlement["status"], "none">;
  plan: PlanId;
  currentPeriodEnd: Date;
}

export abstract class EntitlementStore {
  abstract findEntitlement(userId: string): Promise<StoredEntitlement | null>;

  abstract saveEntitlement(userId: string, entitlement: StoredEntitlement): Promise<void>;
}
