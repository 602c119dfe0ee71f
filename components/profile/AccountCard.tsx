import { formatEmail } from "@sumizora/core";

import { useSyncState } from "@/components/sync/useSyncState";
import { Icon } from "@/components/ui/Icon";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { useUserServices } from "@/hooks/useUserServices";
import { formatCount } from "@/services/format";

import { SyncRow } from "./SyncRow";

export function AccountCard() {
  const { account } = useUserServices();
  const { rejectedCount } = useSyncState();

  return (
    <ListCard>
      <ListRow
        leading={<Icon name="person-circle" size={44} color="muted" />}
        label={formatEmail(account.email)}
      />
      <SyncRow />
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
