import type { SessionCard } from "@sumizora/core";
import { Activity } from "react";
import { StyleSheet, View } from "react-native";

import { CataloguePending } from "@/components/kanji/CataloguePending";
import { useCatalogue } from "@/hooks/useCatalogue";

import { AnswerBar } from "./AnswerBar";
import { CardContent } from "./CardContent";

interface CurrentCardProps {
  card: SessionCard;
  /** Rendered hidden in idle time, so that an answer only has to show it. */
  nextCard: SessionCard | undefined;
  isRevealed: boolean;
  onOpenItem: (id: string) => void;
}

export function CurrentCard({ card, nextCard, isRevealed, onOpenItem }: CurrentCardProps) {
  if (!useCatalogue()) return <CataloguePending />;

  return (
    <View testID={getCardKey(card)} style={styles.card}>
      <Activity key={getCardKey(card)} mode="visible">
        <CardContent {...card} isRevealed={isRevealed} onOpenItem={onOpenItem} />
      </Activity>
      {nextCard && (
        <Activity key={getCardKey(nextCard)} mode="hidden">
          <CardContent {...nextCard} isRevealed={false} onOpenItem={onOpenItem} />
        </Activity>
      )}
      {card.kind !== "writing" && (
        // A new key restarts the card's timer.
        <AnswerBar key={card.kanjiId} kind={card.kind} isRevealed={isRevealed} />
      )}
    </View>
  );
}

function getCardKey({ kind, kanjiId }: SessionCard): string {
  return `card:${kind}:${kanjiId}`;
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
