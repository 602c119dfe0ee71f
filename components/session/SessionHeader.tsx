import { memo, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { COLUMN_STYLE, GAP } from "@/constants/layout";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useStudyService, useStudyState } from "@/hooks/useStudyService";

interface SessionHeaderProps {
  cardIndex: number;
  cardCount: number;
}

/** Follows the card, so that it adds nothing to the frame that shows it. */
export function SessionHeader({ cardIndex, cardCount }: SessionHeaderProps) {
  return <HeaderRow cardIndex={useDeferredValue(cardIndex)} cardCount={cardCount} />;
}

const HeaderRow = memo(function HeaderRow({ cardIndex, cardCount }: SessionHeaderProps) {
  const position = `${cardIndex + 1} of ${cardCount}`;
  // Only the web honours `aria-live` on text.
  useAnnouncement(position);
  return (
    <View style={styles.header}>
      <EndButton />
      <ProgressBar
        label="Session progress"
        fraction={(cardIndex + 1) / cardCount}
        style={styles.progress}
      />
      <AppText variant="callout" color="muted" aria-live="polite" style={styles.position}>
        {position}
      </AppText>
      <UndoButton />
    </View>
  );
});

const EndButton = memo(function EndButton() {
  const { endSession } = useStudyService();
  useAndroidBack(endSession);
  return <IconButton icon="close" label="End session" onPress={endSession} />;
});

const UndoButton = memo(function UndoButton() {
  const { undoAnswer } = useStudyService();
  const canUndo = useStudyState(({ undoTarget }) => undoTarget !== null);
  return (
    <IconButton
      icon="arrow-undo"
      label="Undo"
      color={canUndo ? "accent" : "muted"}
      disabled={!canUndo}
      onPress={undoAnswer}
    />
  );
});

const styles = StyleSheet.create({
  header: {
    ...COLUMN_STYLE,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingBottom: GAP,
  },
  progress: { flex: 1 },
  position: { fontVariant: ["tabular-nums"] },
});
