import { useStore } from "zustand";

import { useUserServices } from "@/hooks/useUserServices";

export function useSyncState() {
  const { sync, reviewLog } = useUserServices();
  const { status, lastSyncedAt } = useStore(sync.store);
  const unsentCount = useStore(reviewLog.store, (state) => state.unsentCount);
  const rejectedCount = useStore(reviewLog.store, (state) => state.rejectedCount);
  return {
    // Reviews that were recorded after the last sync already have their upload scheduled.
    status: status === "synced" && unsentCount > 0 ? "syncing" : status,
    lastSyncedAt,
    unsentCount,
    rejectedCount,
  };
}
