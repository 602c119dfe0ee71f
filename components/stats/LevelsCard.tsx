import type { LevelProgress } from "@sumizora/core";
import { StyleSheet } from "react-native";

import { LevelRow } from "@/components/sets/LevelRow";
import { Card } from "@/components/ui/Card";

const COUNT_WIDTH = 76;

export function LevelsCard({ levels }: { levels: readonly LevelProgress[] }) {
  return (
    <Card style={styles.card}>
      {levels.map((progress) => (
        <LevelRow key={progress.level} progress={progress} minCountWidth={COUNT_WIDTH} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
});
