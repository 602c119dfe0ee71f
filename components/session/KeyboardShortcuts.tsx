import type { FunctionComponent } from "react";

export interface Shortcut {
  keyName: "Space" | "1" | "2";
  label: string;
  onPress: () => void;
}

export interface KeyboardShortcutsProps {
  shortcuts: readonly Shortcut[];
}

/** Phones have no global key events. The implementation is in KeyboardShortcuts.web.tsx. */
export const KeyboardShortcuts: FunctionComponent<KeyboardShortcutsProps> = () => null;
