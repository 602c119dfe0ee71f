import { TextButton } from "@/components/ui/TextButton";

import { useSyncState } from "./useSyncState";

export function SyncNowButton() {
  const { hasFailed, isSyncRequested, requestSyncNow } = useSyncState();
  return (
    <TextButton
      label={hasFailed ? "Retry" : "Sync now"}
      aria-busy={isSyncRequested}
      disabled={isSyncRequested}
      onPress={requestSyncNow}
    />
  );
}
