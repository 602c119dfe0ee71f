import type { Account, PlanId } from "@sumizora/core";

import type { SendRequest } from "@/services/api/http-client";

/** Prices are formatted by the vendor, in the learner's currency. */
export interface Plan {
  id: PlanId;
  price: string;
  pricePerMonth: string;
}

export type CheckoutResult = "success" | "cancelled" | "failed";

/** A payment vendor. It never decides access: only `GET /entitlement` does. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Opens the hosted checkout, and resolves when the learner is back. */
  startCheckout(plan: PlanId): Promise<CheckoutResult>;
  /** Resolves once the server's entitlement reflects the vendor's records. */
  refreshEntitlement(): Promise<void>;
  /** Opens the vendor's page for changing or cancelling, and resolves when the learner is back. */
  manage(): Promise<void>;
}

export type BillingFactory = (user: { account: Account; sendRequest: SendRequest }) => Billing;
