import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { COLUMN_STYLE, GAP } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useStudyService, useStudyState } from "@/hooks/useStudyService";

import { useAndroidBack } from "./useAndroidBack";

interface SessionHeaderProps {
  cardIndex: number;
  cardCount: number;
}

export function SessionHeader({ cardIndex, cardCount }: SessionHeaderProps) {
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
}

function EndButton() {
  const { endSession } = useStudyService();
  useAndroidBack(endSession);
  return <IconButton icon="close" label="End session" onPress={endSession} />;
}

function UndoButton() {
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
}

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
