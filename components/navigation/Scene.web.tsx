import { useIsFocused } from "expo-router";
import { useDeferredValue, type PropsWithChildren } from "react";

import { HideableView } from "@/components/ui/HideableView";

/**
 * Any other presentation gives a covered screen `display: none`. It would need a new layout on the
 * way back, and its lists would mount every row to fill a height of zero.
 */
export const STACK_OPTIONS = { headerShown: false, presentation: "transparentModal" };

/** Hides a covered screen, which a keyboard could otherwise still reach. */
export function Scene({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  // The screen is covered already, so hiding it can wait until the new one has been painted.
  const wasFocused = useDeferredValue(isFocused);
  return <HideableView isVisible={isFocused || wasFocused}>{children}</HideableView>;
}
