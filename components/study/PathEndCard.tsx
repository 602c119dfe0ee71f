import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { UnlockPrompt } from "@/components/upgrade/UnlockPrompt";
import { useAccess } from "@/hooks/useAccess";

/** Shown when no lesson is left that the learner has access to. */
export function PathEndCard() {
  const { access } = useAccess();
  return (
    <Card style={styles.card}>
      {access === "subscribed" ? (
        <EmptyState
          icon="trophy"
          iconColor="gold"
          title="Your whole sky is lit"
          message="You’ve learned every common-use kanji. From here, each session keeps them bright."
        />
      ) : (
        <UnlockPrompt
          icon="trophy"
          iconColor="gold"
          title="You’ve finished the N5 path"
          message="Every N5 kanji is in your sky, and reviewing them stays free. When you’re ready, N4 builds on the parts you know."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
