import { useIsFocused } from "expo-router";
import type { PropsWithChildren } from "react";

import { HideableView } from "@/components/ui/HideableView";

/**
 * Any other presentation gives a covered screen `display: none`. It would need a new layout on the
 * way back, and its lists would mount every row to fill a height of zero.
 */
export const STACK_OPTIONS = { headerShown: false, presentation: "transparentModal" };

/** Hides a covered screen, which a keyboard could otherwise still reach. */
export function Scene({ children }: PropsWithChildren) {
  return <HideableView isVisible={useIsFocused()}>{children}</HideableView>;
}
