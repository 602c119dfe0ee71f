import type { PropsWithChildren } from "react";
import { useStore } from "zustand";

import { EmptyState } from "@/components/ui/EmptyState";
import { useUserServices } from "@/hooks/useUserServices";

const NOTICES = {
  paymentPending: {
    icon: "hourglass-outline",
    title: "Confirming your payment",
    message: "Everything opens as soon as we hear back. There’s no need to pay again.",
  },
  stale: {
    icon: "cloud-offline-outline",
    title: "Connect to confirm your subscription",
    message: "We check it once a week. A moment online opens everything again.",
  },
  unchecked: {
    icon: "cloud-offline-outline",
    title: "This needs a subscription",
    message: "This device hasn’t been able to check whether you have one.",
  },
} as const;

type UnconfirmedReason = keyof typeof NOTICES;

/** Returns why a learner without access may have paid already, and so must not be asked to. */
export function useUnconfirmedReason(): UnconfirmedReason | undefined {
  return useStore(
    useUserServices().entitlement.store,
    ({ access, entitlement, isPaymentPending }) => {
      if (isPaymentPending) return "paymentPending";
      if (access === "stale") return "stale";
      return entitlement ? undefined : "unchecked";
    },
  );
}

export function AccessNotice({
  reason,
  children,
}: PropsWithChildren<{ reason: UnconfirmedReason }>) {
  return <EmptyState {...NOTICES[reason]}>{children}</EmptyState>;
}
