import { StyleSheet, type GestureResponderEvent } from "react-native";
import { unstable_createElement as createElement } from "react-native-web";

import { PRESSED_OPACITY } from "@/constants/palette";

import type { PressableViewProps } from "./PressableView";

// React Native's styles cannot express `:active`. Static text needs no paint layer of its own.
document.head.appendChild(document.createElement("style")).textContent = `
  [data-pressable] { user-select: none; -webkit-user-select: none; }
  [data-pressable] span { position: static; }
  [data-pressable]:not(:disabled) { cursor: pointer; touch-action: manipulation; }
  [data-pressable]:not(:disabled):active { opacity: ${PRESSED_OPACITY}; }
`;

/** The browser tracks the pressed state. `Pressable` would render at each press, hover and focus. */
export function PressableView({
  style,
  disabled,
  onPress,
  // These two are for a phone's screen reader.
  accessible,
  accessibilityValue,
  ...props
}: PressableViewProps) {
  function handleClick(event: GestureResponderEvent): void {
    event.stopPropagation();
    onPress(event);
  }

  return createElement(props.role === "none" ? "div" : "button", {
    ...props,
    "data-pressable": true,
    disabled,
    onClick: handleClick,
    style: [styles.view, style],
  });
}

const styles = StyleSheet.create({
  // Makes a button lay out as a View does.
  view: {
    position: "relative",
    display: "flex",
    flexDirection: "column",
    alignItems: "stretch",
    flexShrink: 0,
    minWidth: 0,
    margin: 0,
    padding: 0,
    borderWidth: 0,
    borderStyle: "solid",
    backgroundColor: "transparent",
    textAlign: "left",
  },
});
