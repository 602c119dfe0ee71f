import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useUserServices } from "@/hooks/useUserServices";
import { formatCount, formatNumber } from "@/services/format";

import { useSyncState } from "./useSyncState";

export function FirstSyncCard({ onSkip }: { onSkip?: () => void }) {
  const { status, hasFailed, isSyncRequested, requestSyncNow } = useSyncState();
  const { downloadedCount, totalCount } = useStore(useUserServices().reviewLog.downloadStore);
  const countText = `${formatNumber(downloadedCount)} of ${formatCount(totalCount, "review")}`;

  function describeProgress(): string {
    if (!hasFailed) return totalCount > 0 ? countText : "This happens once on each device.";
    const advice =
      status === "offline"
        ? "Connect, and we’ll carry on."
        : "We couldn’t sync, and will keep trying.";
    return totalCount > 0 ? `${countText} so far. ${advice}` : advice;
  }

  return (
    <Card style={styles.card}>
      <EmptyState
        icon={hasFailed ? "cloud-offline-outline" : "cloud-download-outline"}
        iconColor={hasFailed ? "muted" : "accent"}
        title={hasFailed ? "Your progress isn’t here yet" : "Downloading your progress"}
        message={describeProgress()}
      >
        {(totalCount > 0 || !hasFailed) && (
          <ProgressBar label="Download" fraction={downloadedCount / Math.max(totalCount, 1)} />
        )}
        {hasFailed && <Button label="Retry" isLoading={isSyncRequested} onPress={requestSyncNow} />}
        {onSkip && <Button label="Study anyway" variant="tinted" onPress={onSkip} />}
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
