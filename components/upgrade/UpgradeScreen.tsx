import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAccess } from "@/hooks/useAccess";
import { navigateBack } from "@/services/navigation";

import { CheckoutOffer } from "./CheckoutOffer";
import { RefreshAccessButton } from "./RefreshAccessButton";
import { ConnectPrompt } from "./UnlockPrompt";
import { UpgradeLayout } from "./UpgradeLayout";
import { useBilling } from "./useBilling";

export function UpgradeScreen() {
  const { access } = useAccess();
  const { billing } = useBilling();

  if (access === "subscribed") {
    return (
      <UpgradeLayout
        title="The whole sky is yours"
        subtitle="Your subscription is active. Thank you."
        footer={<Button label="Continue" onPress={navigateBack} />}
      />
    );
  }
  if (access === "stale") {
    return (
      <UpgradeLayout>
        <ConnectPrompt />
      </UpgradeLayout>
    );
  }
  if (!billing) {
    return (
      <UpgradeLayout footer={<RefreshAccessButton />}>
        <EmptyState
          icon="card-outline"
          title="Subscriptions aren’t on sale in this version"
          message="All of N5 stays free. If you were given a subscription, check for it below."
        />
      </UpgradeLayout>
    );
  }
  return <CheckoutOffer billing={billing} />;
}
