import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER, TAB_BAR_HEIGHT } from "@/constants/layout";

/** Android's inset ends at the edge of the navigation bar, whereas iOS's includes a margin. */
const NAVIGATION_BAR_MARGIN = Platform.OS === "android" ? 8 : 0;

/** Returns the padding that keeps content clear of system bars and the floating tab bar. */
export function useScreenInsets() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    top: Math.max(top + GAP / 2, GUTTER),
    bottom:
      Math.max(bottom + NAVIGATION_BAR_MARGIN, GAP) + (isInsideTab ? TAB_BAR_HEIGHT + GAP : 0),
    left,
    right,
  };
}
