import { router } from "expo-router";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { useSettings } from "@/hooks/useSettings";
import { useToday } from "@/hooks/useToday";
import type { Billing } from "@/services/billing";
import { describeSubscription } from "@/services/entitlement/describe-subscription";
import { showToast } from "@/services/toast";

import { UNCHECKED_MESSAGE } from "./RefreshAccessButton";
import { useBilling } from "./useBilling";

export function SubscriptionCard() {
  const { billing, subscription, checkAccess } = useBilling();
  const { timeZone } = useSettings().settings;
  const today = useToday();
  const { access, entitlement, isPaymentPending } = subscription;
  const isFree = access === "free" && !isPaymentPending;
  const isManageable = !isFree || entitlement?.status === "past_due";

  async function manageSubscription(vendor: Billing): Promise<void> {
    try {
      await vendor.manage();
    } catch {
      return showToast({ message: "We couldn’t reach your subscription. Connect and try again." });
    }
    if (!(await checkAccess())) showToast({ message: UNCHECKED_MESSAGE });
  }

  return (
    <ListCard>
      <ListRow label="Subscription" {...describeSubscription(subscription, { today, timeZone })} />
      {isFree && <ListRow label="Upgrade" color="accent" onPress={() => router.push("/upgrade")} />}
      {isManageable && billing && (
        <ListRow
          label="Manage subscription"
          color="accent"
          onPress={() => manageSubscription(billing)}
        />
      )}
    </ListCard>
  );
}
