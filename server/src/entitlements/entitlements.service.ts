import { Injectable } from "@nestjs/common";
import type { Entitlement } from "@sumizora/core";

import { EntitlementStore, type StoredEntitlement } from "./entitlement.store.ts";

/** No production route writes an entitlement: only the operator command does. */
@Injectable()
export class EntitlementsService {
  constructor(private readonly store: EntitlementStore) {}

  async getEntitlement(userId: string): Promise<Entitlement> {
    const stored = await this.store.findEntitlement(userId);
    const now = new Date();
    return {
      status: stored ? getReportedStatus(stored, now) : "none",
      plan: stored?.plan ?? null,
      currentPeriodEnd: stored?.currentPeriodEnd.toISOString() ?? null,
      cancelAtPeriodEnd: stored?.status === "canceled",
      checkedAt: now.toISOString(),
    };
  }

  setEntitlement(userId: string, entitlement: StoredEntitlement): Promise<void> {
    return this.store.saveEntitlement(userId, entitlement);
  }

  /** Ends access when the current period ends, with no grace period. */
  cancelEntitlement(userId: string): Promise<void> {
    return this.updateEntitlement(userId, { status: "canceled" });
  }

  /** Ends access now. */
  revokeEntitlement(userId: string): Promise<void> {
    return this.updateEntitlement(userId, { status: "canceled", currentPeriodEnd: new Date() });
  }

  private async updateEntitlement(userId: string, changes: Partial<StoredEntitlement>) {
    const stored = await this.store.findEntitlement(userId);
    if (stored) await this.store.saveEntitlement(userId, { ...stored, ...changes });
  }
}

function getReportedStatus({ status, currentPeriodEnd }: StoredEntitlement, now: Date) {
  const hasPeriodEnded = currentPeriodEnd <= now;
  if (status === "active" && hasPeriodEnded) return "past_due";
  if (status === "canceled" && !hasPeriodEnded) return "active";
  return status;
}
