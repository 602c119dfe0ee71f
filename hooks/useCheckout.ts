import type { PlanId } from "@sumizora/core";
import { useState } from "react";

import type { Billing } from "@/services/billing";

import { useBilling } from "./useBilling";

/** "paid" is the vendor's word. The subscription starts when the entitlement agrees. */
type CheckoutStatus = "idle" | "pending" | "paid" | "incomplete";

export function useCheckout(billing: Billing) {
  const { refreshAccess } = useBilling();
  const [status, setStatus] = useState<CheckoutStatus>("idle");

  async function startCheckout(planId: PlanId): Promise<void> {
    setStatus("pending");
    const result = await billing.startCheckout(planId).catch(() => "failed");
    // A learner may pay and then close the checkout, so every result is checked with the server.
    await refreshAccess();
    setStatus(result === "success" ? "paid" : "incomplete");
  }

  return { status, startCheckout };
}
