import { createDoubleTapFilter } from "@sumizora/core";
import { StyleSheet, type GestureResponderEvent } from "react-native";

import { playTapHaptic } from "@/services/haptics";

import { PressableView, type PressableViewProps } from "./PressableView";

// Shared, because the second tap lands on whichever control the first one put under the finger.
const acceptTap = createDoubleTapFilter();

export interface TouchableProps extends Partial<PressableViewProps> {
  /** Counts both taps of a double tap, as a stepper must. */
  isRepeatable?: boolean;
}

/** The app's one pressable: a pressed state, a light haptic, and one press for a double tap. */
export function Touchable({ style, onPress, disabled, isRepeatable, ...props }: TouchableProps) {
  function handlePress(event: GestureResponderEvent): void {
    if (!acceptPress(event) && !isRepeatable) return;
    playTapHaptic();
    onPress?.(event);
  }

  return (
    <PressableView
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={[style, disabled && styles.disabled]}
      {...props}
    />
  );
}

function acceptPress({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  // A press by keyboard or screen reader has no position.
  if (!nativeEvent?.pageX) return true;
  return acceptTap({ x: nativeEvent.pageX, y: nativeEvent.pageY, timeStamp });
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
