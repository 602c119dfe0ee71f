import { ActivityIndicator, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { useIsOnline } from "@/hooks/useIsOnline";
import { useTheme } from "@/hooks/useTheme";
import type { LazyResource } from "@/services/lazy-resource";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

/** Shown in place of content until `resource` has loaded. */
export function ResourcePending({ resource }: { resource: LazyResource<unknown> }) {
  const hasFailed = useStore(resource.store, (state) => state.hasFailed);
  const isOnline = useIsOnline();
  const { colors } = useTheme();
  if (!hasFailed) {
    return <ActivityIndicator aria-label="Loading" color={colors.muted} style={styles.spinner} />;
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="This hasn’t downloaded yet"
      message={
        isOnline
          ? "If trying again doesn’t help, reload the page to get the latest version."
          : "Connect once to finish the download. After that, everything works offline."
      }
    >
      <Button label="Try again" onPress={resource.requestValue} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 48 },
});
