import { StyleSheet, View } from "react-native";

import { CataloguePending } from "@/components/kanji/CataloguePending";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useForegroundTimer } from "@/hooks/useForegroundTimer";
import { getCurrentCard, type StudySession } from "@/services/study/session-state";

import { CardContent } from "./CardContent";

interface CardStackProps {
  session: StudySession;
  onOpenItem: (id: string) => void;
}

export function CardStack({ session, onOpenItem }: CardStackProps) {
  const catalogue = useCatalogue();
  const card = getCurrentCard(session);
  const cardKey = card && `card:${card.kind}:${card.kanjiId}`;
  const getElapsedMs = useForegroundTimer(catalogue && cardKey);

  if (!catalogue || !card) return <CataloguePending />;
  return (
    <View key={cardKey} testID={cardKey} style={styles.stack}>
      <CardContent
        {...card}
        isRevealed={session.phase === "revealed"}
        getElapsedMs={getElapsedMs}
        onOpenItem={onOpenItem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
});
