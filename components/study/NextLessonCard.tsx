import { getCurrentLevelProgress, type KanjiSummary } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/kanji/Glyph";
import { LevelRow } from "@/components/sets/LevelRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, GUTTER } from "@/constants/layout";
import { useHasSynced } from "@/hooks/useHasSynced";
import { useStudyScope } from "@/hooks/useStudyScope";
import { openKanjiPage } from "@/services/navigation";

export function NextLessonCard({ item }: { item: KanjiSummary }) {
  const { catalogue, itemStates } = useStudyScope();
  const hasSynced = useHasSynced();
  const currentLevel = getCurrentLevelProgress(catalogue, itemStates);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Next: ${item.id}, ${item.keyword}`}
        onPress={() => openKanjiPage(item.id)}
        style={styles.row}
      >
        <Glyph item={item} size={50} />
        <View style={styles.details}>
          <AppText variant="caption" color="muted">
            Next on your path
          </AppText>
          <AppText variant="bodyStrong">{item.keyword}</AppText>
        </View>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Touchable>
      {hasSynced && currentLevel && <LevelRow progress={currentLevel} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: GAP, paddingBottom: 4 },
  row: { flexDirection: "row", alignItems: "center", gap: GUTTER },
  details: { flex: 1 },
});
