import {
  getCurrentCard,
  getItemPosition,
  getQuickCheckPosition,
  type StudySession,
} from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { TextButton } from "@/components/ui/TextButton";
import { COLUMN_STYLE, GAP } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useStudyState } from "@/hooks/useStudyState";
import { useUserServices } from "@/hooks/useUserServices";

import { useAndroidBack } from "./useAndroidBack";

/** The header does not scroll, so larger text would take its height from the card. */
const MAX_FONT_SCALE = 1.3;

export function SessionHeader({ session }: { session: StudySession }) {
  const { endSession, skipQuickCheck, undoAnswer } = useUserServices().study;
  const canUndo = useStudyState(({ undoTarget }) => undoTarget !== null);
  const checkPosition = getQuickCheckPosition(session);
  const { number, count } = checkPosition ?? getItemPosition(session);
  const position = `${number} of ${count}`;
  // A writing card ends its check, and has a Skip of its own.
  const canSkipCheck = getCurrentCard(session)?.kind !== "writing";

  useAndroidBack(endSession);
  // Only the web honours `aria-live` on text.
  useAnnouncement(checkPosition ? `Quick check, ${position}` : position);

  return (
    <View style={styles.header}>
      <IconButton icon="close" label="End session" onPress={endSession} />
      {checkPosition ? (
        <>
          <View style={styles.check}>
            <View aria-live="polite" style={styles.checkLabels}>
              <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                Quick check
              </AppText>
              <AppText
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.position}
              >
                {position}
              </AppText>
            </View>
            <ProgressBar label="Quick check progress" fraction={number / count} color="violet" />
          </View>
          {canSkipCheck && (
            <TextButton label="Skip" aria-label="Skip quick check" onPress={skipQuickCheck} />
          )}
        </>
      ) : (
        <>
          <ProgressBar label="Session progress" fraction={number / count} style={styles.progress} />
          <AppText variant="callout" color="muted" aria-live="polite" style={styles.position}>
            {position}
          </AppText>
        </>
      )}
      <IconButton
        icon="arrow-undo"
        label="Undo"
        color={canUndo ? "accent" : "muted"}
        disabled={!canUndo}
        onPress={undoAnswer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN_STYLE,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingBottom: GAP,
  },
  progress: { flex: 1 },
  check: { flex: 1, gap: 4 },
  checkLabels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  position: { fontVariant: ["tabular-nums"] },
});
