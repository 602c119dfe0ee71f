import { useFocusedStore } from "@/hooks/useFocusedStore";
import { useUserServices } from "@/hooks/useUserServices";

export function useSyncState() {
  const { sync, reviewLog } = useUserServices();
  const status = useFocusedStore(sync.store, (state) => state.status);
  const unsentCount = useFocusedStore(reviewLog.store, (state) => state.unsentCount);
  const rejectedCount = useFocusedStore(reviewLog.store, (state) => state.rejectedCount);
  return {
    // Reviews that were recorded after the last sync already have their upload scheduled.
    status: status === "synced" && unsentCount > 0 ? "syncing" : status,
    unsentCount,
    rejectedCount,
  };
}
