import type { PlanId } from "@sumizora/core";
import { useState } from "react";

import { useUserServices } from "@/hooks/useUserServices";
import type { Billing } from "@/services/billing";

import { useBilling } from "./useBilling";

/** "unchecked" is an incomplete checkout that the server could not be asked about. */
type CheckoutStatus = "idle" | "pending" | "incomplete" | "unchecked";

export function useCheckout(billing: Billing) {
  const { checkAccess } = useBilling();
  const { entitlement } = useUserServices();
  const [status, setStatus] = useState<CheckoutStatus>("idle");

  async function startCheckout(planId: PlanId): Promise<void> {
    setStatus("pending");
    const result = await billing.startCheckout(planId).catch(() => "failed");
    if (result === "success") entitlement.recordPayment();
    // A learner may pay and then close the checkout, so every result is checked with the server.
    const access = await checkAccess();
    if (result === "success") setStatus("idle");
    else setStatus(access ? "incomplete" : "unchecked");
  }

  return { status, startCheckout };
}
