import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { EqualRow } from "@/components/ui/EqualRow";

import type { WritingController } from "./useWritingExercise";

interface AttemptButtonsProps {
  writing: WritingController;
  /** Gives the first hint. Absent once it is given, and for a kanji without parts. */
  onNameParts?: () => void;
  /** The button that leaves a finished attempt. */
  exitLabel: string;
  onExit: () => void;
}

export function AttemptButtons({ writing, onNameParts, exitLabel, onExit }: AttemptButtonsProps) {
  const { attempt, actions } = writing;
  const help = getHelp(writing, onNameParts);
  if (writing.isClean) {
    return (
      <EqualRow>
        <Button label="Again" icon="refresh" variant="secondary" onPress={actions.restartAttempt} />
        <Button label={exitLabel} onPress={onExit} />
      </EqualRow>
    );
  }
  if (writing.isComplete) {
    return (
      <EqualRow>
        <Button label={exitLabel} variant="secondary" onPress={onExit} />
        <Button
          label="Try again"
          style={styles.longLabel}
          icon="refresh"
          onPress={actions.restartAttempt}
        />
      </EqualRow>
    );
  }
  return (
    <EqualRow>
      <Button
        label="Start over"
        style={styles.longLabel}
        icon="refresh"
        variant="secondary"
        disabled={attempt.accepted.length === 0 && attempt.missCount === 0}
        onPress={actions.restartAttempt}
      />
      {/* The key stops a double tap on Hint from pressing Show guide. */}
      <Button key={help.label} variant="secondary" style={styles.longLabel} {...help} />
    </EqualRow>
  );
}

function getHelp({ hasGuide, attempt, actions }: WritingController, onNameParts?: () => void) {
  if (attempt.status === "demonstrating") {
    return { label: "My turn", icon: "brush", onPress: actions.endDemonstration } as const;
  }
  if (hasGuide) {
    return { label: "Show me", icon: "play", onPress: actions.startDemonstration } as const;
  }
  if (onNameParts) return { label: "Hint", icon: "bulb-outline", onPress: onNameParts } as const;
  return { label: "Show guide", onPress: actions.showGuide };
}

const styles = StyleSheet.create({
  longLabel: { paddingHorizontal: 4 },
});
