import { DOUBLE_TAP_WINDOW_MS } from "@sumizora/core";
import { useIsFocused } from "expo-router";
import { useEffectEvent, useLayoutEffect } from "react";
import { useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { MAX_COLUMN_WIDTH } from "@/constants/layout";

import type { KeyboardShortcutsProps } from "./KeyboardShortcuts";

const HAS_MOUSE = window.matchMedia("(pointer: fine)").matches;

// Outlives a card, so that a double press does not answer the next one.
let acceptedPress = { key: "", timeStamp: 0 };

/** Binds `shortcuts` while the screen is focused, and lists them on a desktop. */
export function KeyboardShortcuts({ shortcuts }: KeyboardShortcutsProps) {
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const keyName = event.key === " " ? "Space" : event.key;
    const shortcut = shortcuts.find((candidate) => candidate.keyName === keyName);
    if (!shortcut || isReservedKey(event)) return;
    event.preventDefault();
    if (acceptKeyPress(event)) shortcut.onPress();
  });

  // A passive effect would miss a key that is pressed just after the card is painted.
  useLayoutEffect(() => {
    if (!isFocused) return;
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, [isFocused]);

  if (!HAS_MOUSE || width <= MAX_COLUMN_WIDTH) return null;
  return (
    <AppText variant="caption" color="muted" align="center">
      {shortcuts.map(({ keyName, label }) => `${keyName}: ${label}`).join("  ·  ")}
    </AppText>
  );
}

function acceptKeyPress({ key, timeStamp, repeat }: KeyboardEvent): boolean {
  const elapsedMs = timeStamp - acceptedPress.timeStamp;
  if (repeat || (key === acceptedPress.key && elapsedMs < DOUBLE_TAP_WINDOW_MS)) return false;
  acceptedPress = { key, timeStamp };
  return true;
}

/** Tells whether `event` belongs to the browser, an open dialog or a focused button. */
function isReservedKey({ key, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  if (altKey || ctrlKey || metaKey || document.querySelector("[aria-modal]")) return true;
  return key === " " && document.querySelector("button:enabled:focus") !== null;
}
