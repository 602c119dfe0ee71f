import { useEffect, useState } from "react";

import { useIsOnline } from "@/hooks/useIsOnline";
import type { Billing, Plan } from "@/services/billing";

/** Loads the vendor's plans, and again when the device reconnects or `retry` is called. */
export function usePlans(billing: Billing) {
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [state, setState] = useState<{ plans?: Plan[]; hasFailed?: boolean }>({});

  useEffect(() => {
    let isCurrent = true;
    billing.getPlans().then(
      (plans) => isCurrent && setState({ plans }),
      () => isCurrent && setState(({ plans }) => ({ plans, hasFailed: true })),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, retryCount]);

  return { ...state, retry: () => setRetryCount(retryCount + 1) };
}
