import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ConnectPrompt } from "@/components/upgrade/UnlockPrompt";
import { useAccess } from "@/hooks/useAccess";

/** Shown when no lesson is left that the learner has access to. */
export function PathEndCard() {
  const { access } = useAccess();
  return (
    <Card style={styles.card}>
      {access === "free" && (
        <EmptyState
          icon="trophy"
          iconColor="gold"
          title="You’ve finished the N5 path"
          message="Every N5 kanji is in your sky, and reviewing them stays free. When you’re ready, N4 builds on the parts you know."
        >
          <Button label="Upgrade" icon="sparkles" onPress={() => router.push("/upgrade")} />
        </EmptyState>
      )}
      {access === "subscribed" && (
        <EmptyState
          icon="trophy"
          iconColor="gold"
          title="Your whole sky is lit"
          message="You’ve learned every common-use kanji. From here, each session keeps them bright."
        />
      )}
      {access === "stale" && <ConnectPrompt />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
