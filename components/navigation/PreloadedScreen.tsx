import { useIsFocused } from "expo-router";
import { useDeferredValue, type PropsWithChildren } from "react";

/**
 * Mounts a hidden screen in an interruptible render, so that it never delays a tap. Must not wrap a
 * navigator: one whose render is interrupted by a navigation can reset the navigation state.
 */
export function PreloadedScreen({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const isPreloaded = useDeferredValue(true, isFocused);
  return (isFocused || isPreloaded) && children;
}
