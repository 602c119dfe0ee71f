import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAccess } from "@/hooks/useAccess";
import { navigateBack } from "@/services/navigation";

import { AccessNotice, useUnconfirmedReason } from "./AccessNotice";
import { CheckoutOffer } from "./CheckoutOffer";
import { RefreshAccessButton } from "./RefreshAccessButton";
import { UpgradeLayout } from "./UpgradeLayout";
import { useBilling } from "./useBilling";

export function UpgradeScreen() {
  const { access, entitlement } = useAccess();
  const { billing, manageSubscription } = useBilling();
  const unconfirmedReason = useUnconfirmedReason();

  if (access === "subscribed") {
    return (
      <UpgradeLayout
        title="The whole sky is yours"
        subtitle="Your subscription is active. Thank you."
        footer={<Button label="Continue" onPress={navigateBack} />}
      />
    );
  }
  if (unconfirmedReason) {
    const notice = <AccessNotice reason={unconfirmedReason} />;
    return <UpgradeLayout notice={notice} footer={<RefreshAccessButton />} />;
  }
  if (!billing) {
    const notice = (
      <EmptyState
        icon="card-outline"
        title="Subscriptions aren’t on sale in this version"
        message="All of N5 stays free. If you were given a subscription, check for it below."
      />
    );
    return <UpgradeLayout notice={notice} footer={<RefreshAccessButton />} />;
  }
  // The vendor still retries the payment, so a checkout could charge twice.
  if (entitlement?.status === "past_due") {
    const notice = (
      <EmptyState
        icon="card-outline"
        title="Your last payment didn’t go through"
        message="Update how you pay, and everything opens again. Your progress is kept."
      />
    );
    const footer = <Button label="Manage subscription" onPress={manageSubscription} />;
    return <UpgradeLayout notice={notice} footer={footer} />;
  }
  return <CheckoutOffer billing={billing} />;
}
