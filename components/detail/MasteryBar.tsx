import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useHasSynced } from "@/hooks/useHasSynced";
import { useProgress } from "@/hooks/useProgress";

const STAGE_LABELS = { unseen: "Not started", learning: "Learning", known: "Known" };

export function MasteryBar({ kanjiId }: { kanjiId: string }) {
  const { stage = "unseen", mastery = 0 } = useProgress().itemStates.get(kanjiId) ?? {};
  const hasSynced = useHasSynced();
  if (!hasSynced) return null;
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="muted">
        {STAGE_LABELS[stage]}
      </AppText>
      <ProgressBar
        label="Mastery"
        fraction={stage === "unseen" ? 0 : mastery}
        color="gold"
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  bar: { flexGrow: 1, minWidth: 48 },
});
