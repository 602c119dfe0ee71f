import { useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useHasBeenTrue } from "@/hooks/useHasBeenTrue";

import type { HideableViewProps } from "./HideableView";

const CAN_FREEZE = CSS.supports("content-visibility", "hidden");

export function HideableView({ isVisible, children }: HideableViewProps) {
  const hiddenStyle = useHasBeenTrue(isVisible) && CAN_FREEZE ? styles.frozen : styles.prerendered;
  const viewRef = useRef<View & HTMLElement>(null);

  useLayoutEffect(() => {
    // Chromium refuses `aria-hidden` around the focus.
    if (!isVisible) viewRef.current?.querySelector<HTMLElement>(":focus")?.blur();
  }, [isVisible]);

  return (
    <View ref={viewRef} aria-hidden={!isVisible} style={[styles.view, !isVisible && hiddenStyle]}>
      {children}
    </View>
  );
}

// Typed loosely, because React Native's types lack these CSS properties.
const styles = StyleSheet.create({
  // Containment stops a change inside from laying out the ancestors again.
  view: { position: "absolute", inset: 0, contain: "strict" },
  prerendered: { visibility: "hidden" },
  // Unlike `visibility`, this restyles no descendant, but it also lays out no new content.
  frozen: { contentVisibility: "hidden", zIndex: -1 },
} as Record<"view" | "prerendered" | "frozen", object>);
