import type { SessionCard } from "@sumizora/core";
import { ScrollView, StyleSheet } from "react-native";

import { COLUMN_STYLE, GAP } from "@/constants/layout";
import { useKanji } from "@/hooks/useCatalogue";

import { AnswerBar } from "./AnswerBar";
import { LessonContent } from "./LessonContent";
import { RecallContent } from "./RecallContent";
import { SessionWritingCard } from "./SessionWritingCard";

interface CardContentProps extends SessionCard {
  isRevealed: boolean;
  getElapsedMs: () => number;
  onOpenItem: (id: string) => void;
}

export function CardContent({
  kanjiId,
  kind,
  isRevealed,
  getElapsedMs,
  onOpenItem,
}: CardContentProps) {
  const kanji = useKanji(kanjiId);
  if (!kanji) return null;
  if (kind === "writing") return <SessionWritingCard kanji={kanji} getElapsedMs={getElapsedMs} />;
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {kind === "lesson" ? (
          <LessonContent kanji={kanji} onOpenItem={onOpenItem} />
        ) : (
          <RecallContent kanji={kanji} isRevealed={isRevealed} onOpenItem={onOpenItem} />
        )}
      </ScrollView>
      <AnswerBar kind={kind} isRevealed={isRevealed} getElapsedMs={getElapsedMs} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flexGrow: 1, gap: GAP },
});
