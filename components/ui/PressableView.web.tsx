import type { KeyboardEvent } from "react";
import { View, type GestureResponderEvent } from "react-native";

import { PRESSED_OPACITY } from "@/constants/palette";

import type { PressableViewProps } from "./PressableView";

const DATA_SET = { pressable: true };
const ENABLED_SELECTOR = "[data-pressable]:not([aria-disabled])";

// React Native's styles cannot express `:active`.
document.head.appendChild(document.createElement("style")).textContent = `
  ${ENABLED_SELECTOR} { cursor: pointer; touch-action: manipulation; }
  ${ENABLED_SELECTOR}:active { opacity: ${PRESSED_OPACITY}; }
`;

/** The browser tracks the pressed state. `Pressable` would render at every press, hover and focus. */
export function PressableView({ disabled, onPress, ...viewProps }: PressableViewProps) {
  function handleClick(event: GestureResponderEvent): void {
    event.stopPropagation();
    if (!disabled) onPress(event);
  }

  const domProps: object = {
    dataSet: DATA_SET,
    onClick: handleClick,
    onKeyDown: viewProps.role === "button" ? undefined : clickOnActivationKey,
  };
  return <View aria-disabled={disabled} tabIndex={0} {...domProps} {...viewProps} />;
}

/** Only the "button" role becomes a `<button>`, which does this by itself. */
function clickOnActivationKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.target !== event.currentTarget || ![" ", "Enter"].includes(event.key)) return;
  event.preventDefault();
  event.currentTarget.click();
}
