import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { CataloguePending } from "@/components/kanji/CataloguePending";
import { HideableView } from "@/components/ui/HideableView";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useForegroundTimer } from "@/hooks/useForegroundTimer";
import { VisibilityContext } from "@/providers/VisibilityContext";
import { advanceSession, getCurrentCard, type StudySession } from "@/services/study/session-state";

import { CardContent } from "./CardContent";

interface CardStackProps {
  session: StudySession;
  onOpenItem: (id: string) => void;
}

/** Keeps the next card laid out but hidden, so that an answer only has to swap the two. */
export function CardStack({ session, onOpenItem }: CardStackProps) {
  const catalogue = useCatalogue();
  const currentKey = getCardKey(session);
  const getElapsedMs = useForegroundTimer(catalogue && currentKey);
  // Cards mount and unmount in the background, after the frame that shows the swap.
  const deferredSession = useDeferredValue(session);
  const steps = [deferredSession, advanceSession(deferredSession), session];
  const stepsByKey = new Map(steps.map((step) => [getCardKey(step), step]));

  if (!catalogue) return <CataloguePending />;
  return (
    <View testID={currentKey} style={styles.stack}>
      {Array.from(stepsByKey, ([key, step]) => {
        const card = getCurrentCard(step);
        if (!card) return null;
        return (
          <HideableView key={key} isVisible={key === currentKey}>
            <VisibilityContext value={key === currentKey}>
              <CardContent
                {...card}
                isRevealed={step.phase === "revealed"}
                getElapsedMs={getElapsedMs}
                onOpenItem={onOpenItem}
              />
            </VisibilityContext>
          </HideableView>
        );
      })}
    </View>
  );
}

function getCardKey(session: StudySession): string | undefined {
  const card = getCurrentCard(session);
  return card && `card:${card.kind}:${card.kanjiId}`;
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
});
