import { useMemo } from "react";

import { useServices } from "@/hooks/useServices";
import { useUserServices } from "@/hooks/useUserServices";

/** `billing` is undefined in a build that has no payment vendor. */
export function useBilling() {
  const { createBilling } = useServices();
  const user = useUserServices();

  return useMemo(() => {
    const billing = createBilling?.(user);

    /** Never rejects: after a failure, the cached entitlement still decides the access. */
    async function refreshAccess() {
      await Promise.allSettled([billing?.refreshEntitlement()]);
      await Promise.allSettled([user.entitlement.refresh()]);
      return user.entitlement.store.getState().access;
    }

    return { billing, refreshAccess };
  }, [createBilling, user]);
}
