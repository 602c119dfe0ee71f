import { useState } from "react";

import { useFocusedStore } from "@/hooks/useFocusedStore";
import { useUserServices } from "@/hooks/useUserServices";

export function useSyncState() {
  const { sync, reviewLog } = useUserServices();
  const { status, failureCount, lastSyncedAt } = useFocusedStore(sync.store, (state) => state);
  const unsentCount = useFocusedStore(reviewLog.store, (state) => state.unsentCount);
  const rejectedCount = useFocusedStore(reviewLog.store, (state) => state.rejectedCount);
  const [isSyncRequested, setIsSyncRequested] = useState(false);

  async function requestSyncNow(): Promise<void> {
    setIsSyncRequested(true);
    await sync.syncNow();
    setIsSyncRequested(false);
  }

  return {
    // Reviews that were recorded after the last sync already have their upload scheduled.
    status: status === "synced" && unsentCount > 0 ? "syncing" : status,
    /** Stays true during a retry. */
    hasFailed: failureCount > 0 || status === "offline",
    lastSyncedAt,
    unsentCount,
    rejectedCount,
    isSyncRequested,
    requestSyncNow,
  };
}
