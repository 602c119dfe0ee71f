import { getLocalDate, type Access, type Entitlement } from "@sumizora/core";

import { formatDate } from "@/services/format-date";

export const PLAN_NAMES = { monthly: "Monthly", yearly: "Yearly" };

export interface SubscriptionState {
  access: Access;
  entitlement: Entitlement | null;
  isPaymentPending: boolean;
  /** Without a payment vendor, a subscription is an operator's grant, which never renews. */
  hasVendor: boolean;
}

/** Returns the texts of Profile's subscription row. `today` is the date in `timeZone`. */
export function describeSubscription(
  { access, entitlement, isPaymentPending, hasVendor }: SubscriptionState,
  { today, timeZone }: { today: string; timeZone: string },
): { value: string; detail?: string } {
  if (isPaymentPending) {
    return { value: "Confirming", detail: "We’re confirming your payment." };
  }
  if (!entitlement) return { value: "Not checked yet" };
  if (!entitlement.plan || !entitlement.currentPeriodEnd) {
    return { value: access === "free" ? "Free" : "Active" };
  }

  const value = access === "free" ? "Free" : PLAN_NAMES[entitlement.plan];
  const periodEnd = Date.parse(entitlement.currentPeriodEnd);
  const endDate = getLocalDate(periodEnd, timeZone);
  const date = formatDate(endDate);
  const isEndDatePast = endDate < today;

  if (access === "stale") return { value, detail: "Connect to confirm it" };
  if (entitlement.status === "past_due") {
    const isOverdue = isEndDatePast || periodEnd <= Date.parse(entitlement.checkedAt);
    return { value, detail: `Payment due ${isOverdue ? "since" : "by"} ${date}` };
  }
  if (access === "free" || (entitlement.cancelAtPeriodEnd && isEndDatePast)) {
    return { value, detail: `Ended ${date}. Your progress is kept.` };
  }
  if (entitlement.cancelAtPeriodEnd) return { value, detail: `Cancelled. Yours until ${date}.` };
  if (isEndDatePast) return { value, detail: "Connect to confirm it" };
  return { value, detail: hasVendor ? `Renews ${date}` : `Active until ${date}` };
}

/** Says what deleting the account means for its subscription, if it has one. */
export function describeDeletionEffect(state: SubscriptionState): string | undefined {
  const { access, entitlement, isPaymentPending, hasVendor } = state;
  // A vendor retries an overdue payment even after access has ended.
  const mayRenew =
    isPaymentPending ||
    entitlement?.status === "past_due" ||
    (entitlement?.status === "active" && !entitlement.cancelAtPeriodEnd);
  if (hasVendor && mayRenew) return "Cancel it from Profile first, so that it doesn’t renew";
  return access === "free" ? undefined : "It won’t renew, and the time left on it is lost";
}
