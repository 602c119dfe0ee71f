import type { LevelProgress } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { GAP } from "@/constants/layout";
import { formatNumber } from "@/services/format";

export function LevelsCard({ levels }: { levels: readonly LevelProgress[] }) {
  return (
    <Card style={styles.card}>
      {levels.map((progress) => (
        <LevelBar key={progress.level} progress={progress} />
      ))}
    </Card>
  );
}

export function LevelBar({ progress }: { progress: LevelProgress }) {
  const { level, learnedCount, kanjiCount } = progress;
  return (
    <View style={styles.row}>
      <AppText variant="captionStrong" style={styles.level}>{`N${level}`}</AppText>
      <ProgressBar
        label={`N${level} kanji learned`}
        fraction={learnedCount / kanjiCount}
        style={styles.bar}
      />
      <AppText variant="caption" color="muted" align="right" style={styles.count}>
        {`${formatNumber(learnedCount)} of ${formatNumber(kanjiCount)} kanji`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  level: { minWidth: 20 },
  bar: { flex: 1 },
  count: { minWidth: 104, flexShrink: 1 },
});
