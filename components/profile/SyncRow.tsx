import { SyncNowButton } from "@/components/sync/SyncNowButton";
import { useSyncState } from "@/components/sync/useSyncState";
import { ListRow } from "@/components/ui/ListRow";
import { useNow } from "@/hooks/useCalendar";
import { formatCount, formatTimeAgo } from "@/services/format";
import type { SyncStatus } from "@/services/sync/sync-scheduler";

const STATUS_LABELS: Record<SyncStatus, string> = {
  synced: "Everything is synced",
  syncing: "Syncing…",
  offline: "Offline",
  failed: "Couldn’t sync",
};

export function SyncRow() {
  const { status, unsentCount, lastSyncedAt } = useSyncState();
  const now = useNow();
  const unsentText = unsentCount > 0 ? ` · ${formatCount(unsentCount, "review")} to send` : "";
  return (
    <ListRow
      label={STATUS_LABELS[status] + unsentText}
      detail={
        lastSyncedAt === null
          ? "Not yet synced on this device"
          : `Last synced ${formatTimeAgo(now - lastSyncedAt)}`
      }
      action={<SyncNowButton />}
    />
  );
}
