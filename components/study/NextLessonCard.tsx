import { getCurrentLevelProgress, type KanjiSummary } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { KanjiFigure } from "@/components/kanji/KanjiFigure";
import { LevelBadge } from "@/components/kanji/LevelBadge";
import { PartChips } from "@/components/kanji/PartChips";
import { LevelBar } from "@/components/stats/LevelsCard";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { GAP } from "@/constants/layout";
import { useKanji } from "@/hooks/useCatalogue";
import { useStudyScope } from "@/hooks/useStudyScope";
import { formatCount } from "@/services/format";
import { openKanjiPage } from "@/services/navigation";

const FIGURE_SIZE = 76;

export function NextLessonCard({ item }: { item: KanjiSummary }) {
  const kanji = useKanji(item.id);
  const { catalogue, itemStates } = useStudyScope();
  const currentLevel = getCurrentLevelProgress(catalogue, itemStates);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Next: ${item.id}, ${item.keyword}`}
        onPress={() => openKanjiPage(item.id)}
        style={styles.row}
      >
        <View style={styles.figure}>
          {kanji && <KanjiFigure kanji={kanji} size={FIGURE_SIZE} />}
        </View>
        <View style={styles.details}>
          <View style={styles.row}>
            <AppText variant="heading" style={styles.keyword}>
              {item.keyword}
            </AppText>
            <LevelBadge item={item} />
          </View>
          {item.componentIds.length > 0 ? (
            <PartChips item={item} />
          ) : (
            <AppText variant="callout" color="muted">
              {`A basic shape in ${formatCount(item.strokeCount, "stroke")}`}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Touchable>
      {currentLevel && <LevelBar progress={currentLevel} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  figure: { width: FIGURE_SIZE, height: FIGURE_SIZE, marginRight: 4 },
  details: { flex: 1, gap: 6 },
  keyword: { flexShrink: 1 },
});
