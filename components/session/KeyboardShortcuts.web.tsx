import { useEffect, useEffectEvent } from "react";
import { useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { MAX_COLUMN_WIDTH } from "@/constants/layout";

import { DOUBLE_TAP_WINDOW_MS } from "./DoubleTapGuard";
import type { KeyboardShortcutsProps } from "./KeyboardShortcuts";

const HAS_MOUSE = window.matchMedia("(pointer: fine)").matches;

/** Binds `shortcuts` while mounted, and lists them on a desktop. */
export function KeyboardShortcuts({ shortcuts }: KeyboardShortcutsProps) {
  const { width } = useWindowDimensions();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent, mountedAt: number) => {
    const keyName = event.key === " " ? "Space" : event.key;
    const shortcut = shortcuts.find((candidate) => candidate.keyName === keyName);
    if (!shortcut || isReservedKey(event)) return;
    event.preventDefault();
    const isDoublePress =
      keyName === "Space" && performance.now() - mountedAt < DOUBLE_TAP_WINDOW_MS;
    if (!event.repeat && !isDoublePress) shortcut.onPress();
  });

  useEffect(() => {
    const mountedAt = performance.now();
    const listener = (event: KeyboardEvent) => handleKeyDown(event, mountedAt);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, []);

  if (!HAS_MOUSE || width <= MAX_COLUMN_WIDTH) return null;
  return (
    <AppText variant="caption" color="muted" align="center">
      {shortcuts.map(({ keyName, label }) => `${keyName}: ${label}`).join("  ·  ")}
    </AppText>
  );
}

/** Tells whether `event` belongs to the browser, an open dialog or a focused button. */
function isReservedKey({ key, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  if (altKey || ctrlKey || metaKey || document.querySelector("[aria-modal]")) return true;
  return key === " " && document.querySelector("button:enabled:focus") !== null;
}
