import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";

import { SyncNowButton } from "./SyncNowButton";
import { useSyncState } from "./useSyncState";

/** Stays above Study for a learner who chose not to wait for the first sync. */
export function FirstSyncNotice() {
  const { hasFailed } = useSyncState();
  return (
    <ListCard>
      <ListRow
        icon={hasFailed ? "cloud-offline-outline" : "cloud-download-outline"}
        label={hasFailed ? "Not synced yet" : "Still downloading"}
        detail="You may meet lessons that you’ve already had."
        action={hasFailed && <SyncNowButton />}
      />
    </ListCard>
  );
}
