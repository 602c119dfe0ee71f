import type { SessionCard } from "@sumizora/core";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { CataloguePending } from "@/components/kanji/CataloguePending";
import { useKanji } from "@/hooks/useCatalogue";

import { DoubleTapGuard } from "./DoubleTapGuard";
import { LessonCard } from "./LessonCard";
import { RecallCard } from "./RecallCard";
import { SessionWritingCard } from "./SessionWritingCard";

/** Only a writing card's buttons are guarded: its canvas accepts a stroke at once. */
const WRITING_GUARD_HEIGHT = 96;

interface CurrentCardProps extends SessionCard {
  isRevealed: boolean;
  onOpenItem: (id: string) => void;
}

/** Needs a new key for each card, which restarts its timer and its double-tap guard. */
export const CurrentCard = memo(function CurrentCard({
  kanjiId,
  kind,
  isRevealed,
  onOpenItem,
}: CurrentCardProps) {
  const kanji = useKanji(kanjiId);
  if (!kanji) return <CataloguePending />;
  return (
    <View testID={`card:${kind}:${kanjiId}`} style={styles.card}>
      {kind === "lesson" && <LessonCard kanji={kanji} onOpenItem={onOpenItem} />}
      {kind === "recall" && (
        <RecallCard kanji={kanji} isRevealed={isRevealed} onOpenItem={onOpenItem} />
      )}
      {kind === "writing" && <SessionWritingCard kanji={kanji} />}
      <DoubleTapGuard
        key={String(isRevealed)}
        height={kind === "writing" ? WRITING_GUARD_HEIGHT : undefined}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1 },
});
