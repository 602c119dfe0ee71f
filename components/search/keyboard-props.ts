import { Platform } from "react-native";

/** For a list below the search field. */
export const KEYBOARD_LIST_PROPS = {
  keyboardShouldPersistTaps: "handled",
  // On the web "on-drag" blurs the field at any scroll, also when a keystroke resets the list.
  keyboardDismissMode: Platform.OS === "web" ? "none" : "on-drag",
} as const;
