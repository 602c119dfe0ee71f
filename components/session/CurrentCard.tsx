import type { Kanji, SessionCard } from "@sumizora/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ComparisonCard } from "./ComparisonCard";
import { LessonCard } from "./LessonCard";
import { RecallCard } from "./RecallCard";
import { SessionWritingCard } from "./SessionWritingCard";
import { WordCard } from "./WordCard";

interface CurrentCardProps {
  card: SessionCard;
  kanji: Kanji;
}

/** Needs a new key for each card, since a card's time counts from its mount. */
export function CurrentCard({ card, kanji }: CurrentCardProps) {
  return (
    <View testID={`card:${card.kind}:${card.kanjiId}`} style={styles.fill}>
      {renderCard(card, kanji)}
    </View>
  );
}

function renderCard(card: SessionCard, kanji: Kanji): ReactElement {
  switch (card.kind) {
    case "lesson":
      return <LessonCard kanji={kanji} />;
    case "recall":
      return <RecallCard card={card} kanji={kanji} />;
    case "writing":
      return <SessionWritingCard card={card} kanji={kanji} />;
    case "comparison":
      return <ComparisonCard kanji={kanji} />;
    case "word-lesson":
    case "word-recall":
      return <WordCard card={card} />;
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
