import { useState } from "react";
import { useStore } from "zustand";

import { useServices } from "@/hooks/useServices";
import { useUserServices } from "@/hooks/useUserServices";
import { showToast } from "@/services/toast";

export const UNCHECKED_MESSAGE = "We couldn’t check your subscription. We’ll keep trying.";

/** `billing` is undefined in a build that has no payment vendor. */
export function useBilling() {
  const { createBilling } = useServices();
  const user = useUserServices();
  const [billing] = useState(() => createBilling?.(user));
  const state = useStore(user.entitlement.store);
  const checkAccess = () => user.entitlement.checkAccess(billing);

  async function manageSubscription(): Promise<void> {
    if (!billing) return;
    try {
      await billing.manage();
    } catch {
      return showToast({ message: "We couldn’t reach your subscription. Connect and try again." });
    }
    if (!(await checkAccess())) showToast({ message: UNCHECKED_MESSAGE });
  }

  return {
    billing,
    subscription: { ...state, hasVendor: billing !== undefined },
    checkAccess,
    manageSubscription,
  };
}
