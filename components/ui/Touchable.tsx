import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from "react-native";

import { PRESSED_OPACITY } from "@/constants/palette";
import { playTapHaptic } from "@/services/haptics";

import { KEY_PRESS_PROPS } from "./keyboard";
import { useTapGuard } from "./useTapGuard";

export type TouchableProps = Omit<PressableProps, "style"> & Pick<ViewProps, "style">;

/** The app's one pressable: a pressed state, a light haptic and the tap guard. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  const acceptPress = useTapGuard();

  function handlePress(event: GestureResponderEvent): void {
    if (!acceptPress(event)) return;
    playTapHaptic();
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...KEY_PRESS_PROPS}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.4 },
});
