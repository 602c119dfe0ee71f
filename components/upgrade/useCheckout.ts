import type { PlanId } from "@sumizora/core";
import { useState } from "react";
import { useStore } from "zustand";

import { useUserServices } from "@/hooks/useUserServices";
import type { Billing } from "@/services/billing";

import { useBilling } from "./useBilling";

type CheckoutStatus = "idle" | "pending" | "incomplete";

export function useCheckout(billing: Billing) {
  const { refreshAccess } = useBilling();
  const { entitlement } = useUserServices();
  const isPaymentPending = useStore(entitlement.store, (state) => state.isPaymentPending);
  const [status, setStatus] = useState<CheckoutStatus>("idle");

  async function startCheckout(planId: PlanId): Promise<void> {
    setStatus("pending");
    const result = await billing.startCheckout(planId).catch(() => "failed");
    if (result === "success") entitlement.recordPayment();
    // A learner may pay and then close the checkout, so every result is checked with the server.
    await refreshAccess();
    setStatus(result === "success" ? "idle" : "incomplete");
  }

  return { status, isPaymentPending, startCheckout };
}
