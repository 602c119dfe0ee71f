import type { LevelProgress } from "@sumizora/core";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/layout";

import { openSet } from "./open-set";
import { describeStages, formatLearnedShare, SetProgressBar } from "./SetProgressBar";

interface LevelRowProps {
  progress: LevelProgress;
  /** Aligns the bars of several rows. */
  minCountWidth?: number;
}

export function LevelRow({ progress, minCountWidth }: LevelRowProps) {
  const { level } = progress;
  const share = formatLearnedShare(progress);
  return (
    <Touchable
      aria-label={`N${level}: ${share} kanji, ${describeStages(progress)}`}
      onPress={() => openSet({ type: "level", level })}
      style={styles.row}
    >
      <AppText variant="calloutStrong" style={styles.level}>{`N${level}`}</AppText>
      <SetProgressBar progress={progress} style={styles.bar} />
      <AppText
        variant="caption"
        color="muted"
        align="right"
        style={[styles.count, { minWidth: minCountWidth }]}
      >
        {share}
      </AppText>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 8 },
  level: { minWidth: 24 },
  bar: { flex: 1, minWidth: 32 },
  count: { flexShrink: 1 },
});
