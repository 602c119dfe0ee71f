import type { KeyboardEvent } from "react";

// A browser scrolls the focused field into view itself.
export { ScrollView as KeyboardAwareScrollView } from "react-native";

/** react-native-web presses only buttons with Space, and not checkboxes, radios or tabs. */
export const KEY_PRESS_PROPS = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const { key, repeat, target, currentTarget } = event;
    if (key !== " " || target !== currentTarget || currentTarget.role === "button") return;
    event.preventDefault();
    if (!repeat) currentTarget.click();
  },
};

/** "on-drag" would blur the field at any scroll, also when a keystroke shortens the list. */
export const KEYBOARD_DISMISS_MODE = "none";
