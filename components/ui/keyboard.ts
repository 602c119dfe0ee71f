export { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** A phone's hardware keyboard already presses every focused control. */
export const KEY_PRESS_PROPS = {};

export const KEYBOARD_DISMISS_MODE = "on-drag";
