import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type GestureResponderEvent,
  type ViewProps,
} from "react-native";

import { PRESSED_OPACITY } from "@/constants/palette";

export interface PressableViewProps
  extends AccessibilityProps, Pick<ViewProps, "children" | "style" | "tabIndex"> {
  disabled?: boolean;
  onPress: (event: GestureResponderEvent) => void;
}

/** A view that dims while it is pressed. */
export function PressableView({ style, ...props }: PressableViewProps) {
  return <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
