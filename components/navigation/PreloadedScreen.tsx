import { useIsFocused } from "expo-router";
import { startTransition, useEffect, useState, type PropsWithChildren } from "react";

export const PRELOAD_DELAY_MS = 300;

/**
 * Mounts a hidden screen after a delay, in an interruptible render, so that it never delays a tap.
 * Must not wrap a navigator: one that mounts during a navigation can reset the navigation state.
 */
export function PreloadedScreen({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isMounted && children;
}
