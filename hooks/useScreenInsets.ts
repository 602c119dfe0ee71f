import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER } from "@/constants/layout";

/** Returns the padding that keeps content clear of the system bars and, in a tab, the tab bar. */
export function useScreenInsets() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return { top: Math.max(top + GAP / 2, GUTTER), bottom: bottom + GAP, left, right };
}
