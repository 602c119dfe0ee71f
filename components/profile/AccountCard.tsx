import type { Access, Entitlement } from "@sumizora/core";
import { router } from "expo-router";

import { Icon } from "@/components/ui/Icon";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { TextButton } from "@/components/ui/TextButton";
import { PLAN_NAMES } from "@/components/upgrade/PlanOption";
import { useBilling } from "@/components/upgrade/useBilling";
import { useAccess } from "@/hooks/useAccess";
import { useUserServices } from "@/hooks/useUserServices";
import { formatCount } from "@/services/format";
import { formatDate } from "@/services/format-date";
import { showToast } from "@/services/toast";

import { useSyncState } from "./useSyncState";

const SYNC_STATUS_TEXTS = {
  synced: "Everything is synced",
  syncing: "Syncing…",
  offline: "Offline",
  failed: "Couldn’t sync",
};

export function AccountCard() {
  const { account, sync } = useUserServices();
  const { status, unsentCount, rejectedCount } = useSyncState();
  const { access, entitlement } = useAccess();
  const { billing, refreshAccess } = useBilling();
  const unsentText = unsentCount > 0 ? ` · ${formatCount(unsentCount, "review")} to send` : "";
  const hasSubscription = access !== "free" || entitlement?.status === "past_due";

  async function manageSubscription(): Promise<void> {
    try {
      await billing?.manage();
      await refreshAccess();
    } catch {
      showToast({ message: "We couldn’t reach your subscription. Connect and try again." });
    }
  }

  return (
    <ListCard>
      <ListRow
        leading={<Icon name="person-circle" size={44} color="muted" />}
        label={account.email}
        detail={SYNC_STATUS_TEXTS[status] + unsentText}
        trailing={
          status === "failed" && <TextButton label="Retry" onPress={() => void sync.syncNow()} />
        }
      />
      {rejectedCount > 0 && (
        <ListRow
          icon="alert-circle-outline"
          iconColor="danger"
          label={`${formatCount(rejectedCount, "review")} couldn’t be synced`}
          detail="Kept on this device and included in your data export."
        />
      )}
      <ListRow label="Subscription" {...describeSubscription(access, entitlement)} />
      {access === "free" && (
        <ListRow label="Upgrade" color="accent" onPress={() => router.push("/upgrade")} />
      )}
      {hasSubscription && billing && (
        <ListRow label="Manage subscription" color="accent" onPress={manageSubscription} />
      )}
    </ListCard>
  );
}

function describeSubscription(access: Access, entitlement: Entitlement | null) {
  if (!entitlement?.plan || !entitlement.currentPeriodEnd) {
    return { value: access === "free" ? "Free" : "Active" };
  }
  const periodEnd = formatDate(entitlement.currentPeriodEnd);
  if (access === "free")
    return { value: "Free", detail: `Ended ${periodEnd}. Your progress is kept.` };

  const value = PLAN_NAMES[entitlement.plan];
  if (access === "stale") return { value, detail: "Connect to confirm it" };
  if (entitlement.status === "past_due") return { value, detail: `Payment due since ${periodEnd}` };
  return { value, detail: `Active until ${periodEnd}` };
}
