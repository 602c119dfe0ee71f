import { useState } from "react";
import { useStore } from "zustand";

import { useServices } from "@/hooks/useServices";
import { useUserServices } from "@/hooks/useUserServices";

/** `billing` is undefined in a build that has no payment vendor. */
export function useBilling() {
  const { createBilling } = useServices();
  const user = useUserServices();
  const [billing] = useState(() => createBilling?.(user));
  const state = useStore(user.entitlement.store);

  return {
    billing,
    subscription: { ...state, hasVendor: billing !== undefined },
    checkAccess: () => user.entitlement.checkAccess(billing),
  };
}
