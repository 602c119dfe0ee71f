import { router } from "expo-router";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { useSettings } from "@/hooks/useSettings";
import { useToday } from "@/hooks/useToday";
import { describeSubscription } from "@/services/entitlement/describe-subscription";

import { useBilling } from "./useBilling";

export function SubscriptionCard() {
  const { billing, subscription, manageSubscription } = useBilling();
  const { timeZone } = useSettings().settings;
  const today = useToday();
  const { access, entitlement, isPaymentPending } = subscription;
  const isFree = access === "free" && !isPaymentPending;
  const isManageable = !isFree || entitlement?.status === "past_due";

  return (
    <ListCard>
      <ListRow label="Subscription" {...describeSubscription(subscription, { today, timeZone })} />
      {isFree && <ListRow label="Upgrade" color="accent" onPress={() => router.push("/upgrade")} />}
      {isManageable && billing && (
        <ListRow label="Manage subscription" color="accent" onPress={manageSubscription} />
      )}
    </ListCard>
  );
}
