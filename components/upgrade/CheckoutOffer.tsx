import type { PlanId } from "@sumizora/core";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { LegalLinks } from "@/components/auth/LegalLinks";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { GAP } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Billing } from "@/services/billing";

import { PlanOption } from "./PlanOption";
import { UpgradeLayout } from "./UpgradeLayout";
import { useCheckout } from "./useCheckout";
import { usePlans } from "./usePlans";

export function CheckoutOffer({ billing }: { billing: Billing }) {
  const { plans, hasFailed, retry } = usePlans(billing);
  const { status, startCheckout } = useCheckout(billing);
  const [planId, setPlanId] = useState<PlanId>("yearly");
  const isOnline = useIsOnline();

  if (!plans && hasFailed) {
    const notice = (
      <EmptyState
        icon="cloud-offline-outline"
        title="The plans didn’t load"
        message="Check your connection, then try again."
      />
    );
    return <UpgradeLayout notice={notice} footer={<Button label="Try again" onPress={retry} />} />;
  }

  const footer = (
    <>
      {(status === "incomplete" || status === "unchecked") && (
        <AppText role="alert" variant="calloutStrong" color="danger" align="center">
          Payment not completed
        </AppText>
      )}
      {(status === "unchecked" || !isOnline) && (
        <AppText role="status" variant="caption" color="muted" align="center">
          {status === "unchecked"
            ? "We couldn’t check with our server. If you did pay, everything opens as soon as we can."
            : "You seem to be offline. Connect to subscribe."}
        </AppText>
      )}
      <Button
        label="Continue to checkout"
        disabled={!plans}
        isLoading={status === "pending"}
        onPress={() => void startCheckout(planId)}
      />
    </>
  );

  return (
    <UpgradeLayout footer={footer}>
      {!plans && <ActivityIndicator aria-label="Loading plans" />}
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {plans?.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan.id === planId}
            onSelect={() => setPlanId(plan.id)}
          />
        ))}
      </View>
      <LegalLinks />
    </UpgradeLayout>
  );
}

const styles = StyleSheet.create({
  plans: { gap: GAP },
});
