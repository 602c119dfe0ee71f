import { formatEmail } from "@sumizora/core";

import { Icon } from "@/components/ui/Icon";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { TextButton } from "@/components/ui/TextButton";
import { useUserServices } from "@/hooks/useUserServices";
import { formatCount } from "@/services/format";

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
  const unsentText = unsentCount > 0 ? ` · ${formatCount(unsentCount, "review")} to send` : "";

  return (
    <ListCard>
      <ListRow
        leading={<Icon name="person-circle" size={44} color="muted" />}
        label={formatEmail(account.email)}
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
    </ListCard>
  );
}
