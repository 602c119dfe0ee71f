import { ActivityIndicator, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useTheme } from "@/hooks/useTheme";
import { catalogueStore, requestCatalogue } from "@/services/catalogue";

/** Shown in place of content while `useCatalogue` returns undefined. */
export function CataloguePending() {
  const hasFailed = useStore(catalogueStore, (state) => state.hasFailed);
  return <DatasetPending hasFailed={hasFailed} onRetry={requestCatalogue} />;
}

export function DatasetPending({
  hasFailed,
  onRetry,
}: {
  hasFailed: boolean;
  onRetry: () => void;
}) {
  const { colors } = useTheme();
  if (!hasFailed) {
    return (
      <ActivityIndicator aria-label="Loading kanji" color={colors.muted} style={styles.spinner} />
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="The kanji haven’t arrived yet"
      message="Connect once to download them. After that, everything works offline."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 48 },
});
