import type { Kanji } from "@sumizora/core";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { LevelBadge } from "@/components/kanji/LevelBadge";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { GAP } from "@/constants/layout";
import { useCardContentWidth } from "@/hooks/useCardContentWidth";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { formatCount } from "@/services/format";

import { LearnNextButton } from "./LearnNextButton";
import { MasteryBar } from "./MasteryBar";
import { ReplayableFigure } from "./ReplayableFigure";

const FIGURE_WIDTH_FRACTION = 0.42;
const MAX_FIGURE_SIZE = 170;
/** A longer word does not fit beside the figure at title size. */
const LONG_WORD = /\S{10}/;

export function OverviewCard({ kanji }: { kanji: Kanji }) {
  const figureSize = Math.min(MAX_FIGURE_SIZE, useCardContentWidth() * FIGURE_WIDTH_FRACTION);
  const isStacked = useIsLargeText();
  const otherMeanings = kanji.meanings.slice(1);
  return (
    <Card style={styles.card}>
      <View style={[styles.summary, !isStacked && styles.row]}>
        <ReplayableFigure kanji={kanji} size={figureSize} />
        <View style={[styles.facts, isStacked ? styles.stacked : styles.beside]}>
          <AppText variant={LONG_WORD.test(kanji.keyword) ? "heading" : "title"} role="heading">
            {kanji.keyword}
          </AppText>
          {otherMeanings.length > 0 && (
            <AppText variant="callout" color="muted">
              {otherMeanings.join(", ")}
            </AppText>
          )}
          <View style={styles.badges}>
            <LevelBadge item={kanji} />
            <Badge label={formatCount(kanji.strokeCount, "stroke")} />
            {kanji.partName !== undefined && <Badge label={`As a part: ${kanji.partName}`} />}
          </View>
          <MasteryBar kanjiId={kanji.id} />
        </View>
      </View>
      <Button
        label="Practise writing"
        icon="brush"
        onPress={() => router.push({ pathname: "/write/[id]", params: { id: kanji.id } })}
      />
      <LearnNextButton item={kanji} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  row: { flexDirection: "row" },
  summary: { alignItems: "center", gap: GAP },
  facts: { gap: 4 },
  beside: { flex: 1 },
  stacked: { alignSelf: "stretch" },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginVertical: 4 },
});
