import { annotateText, type Finder, type TextWord } from "@sumizora/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { RubyText } from "@/components/kanji/RubyText";
import { openSet } from "@/components/sets/open-set";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { TextButton } from "@/components/ui/TextButton";
import { GAP, MIN_TOUCH_SIZE } from "@/constants/layout";
import { useHasSynced } from "@/hooks/useHasSynced";
import { useProgress } from "@/hooks/useProgress";

/** About six lines. A long text would push its words and kanji out of reach. */
const PREVIEW_RUN_COUNT = 60;

interface TextCardProps {
  finder: Finder;
  text: string;
  words: readonly TextWord[];
}

/** Pasted text with its furigana, and how much of it the learner has learned. */
export function TextCard({ finder, text, words }: TextCardProps) {
  const { itemStates } = useProgress();
  const hasSynced = useHasSynced();
  const [isExpanded, setIsExpanded] = useState(false);
  const runs = annotateText(text, words);
  const isCut = !isExpanded && runs.length > PREVIEW_RUN_COUNT;

  const kanjiIds = [...new Set(Array.from(text, finder.resolveKanjiId))].flatMap((id) => id ?? []);
  const showsProgress = hasSynced && kanjiIds.length > 0;
  const unlearnedIds = kanjiIds.filter(
    (id) => (itemStates.get(id)?.stage ?? "unseen") === "unseen",
  );
  const isUnlearned = (character: string) =>
    showsProgress && unlearnedIds.includes(finder.resolveKanjiId(character) ?? "");

  return (
    <Card testID="pasted-text" style={styles.card}>
      <RubyText runs={isCut ? runs.slice(0, PREVIEW_RUN_COUNT) : runs} isMarked={isUnlearned} />
      {isCut && <TextButton label="Show all the text" onPress={() => setIsExpanded(true)} />}
      {showsProgress ? (
        <View style={styles.footer}>
          <AppText variant="caption" color="muted">
            You have learned {kanjiIds.length - unlearnedIds.length} of {kanjiIds.length} kanji
          </AppText>
          {unlearnedIds.length > 0 && (
            <TextButton
              label="Study the rest"
              onPress={() => openSet({ type: "unsaved", kanji: unlearnedIds.join("") })}
            />
          )}
        </View>
      ) : (
        <View style={styles.emptyFooter} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: GAP, paddingTop: 12, paddingBottom: 4 },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: GAP,
  },
  emptyFooter: { height: 8 },
});
