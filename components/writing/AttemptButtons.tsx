import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { EqualRow } from "@/components/ui/EqualRow";

import type { WritingController } from "./useWritingExercise";

interface AttemptButtonsProps {
  writing: WritingController;
  /** The button that leaves a finished attempt. */
  exitLabel: string;
  onExit: () => void;
}

export function AttemptButtons({ writing, exitLabel, onExit }: AttemptButtonsProps) {
  const { attempt, actions } = writing;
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
      {attempt.status === "demonstrating" ? (
        <Button
          label="My turn"
          icon="brush"
          variant="secondary"
          onPress={actions.endDemonstration}
        />
      ) : (
        <Button
          label="Show me"
          style={styles.longLabel}
          icon="play"
          variant="secondary"
          onPress={actions.startDemonstration}
        />
      )}
    </EqualRow>
  );
}

const styles = StyleSheet.create({
  longLabel: { paddingHorizontal: 4 },
});
