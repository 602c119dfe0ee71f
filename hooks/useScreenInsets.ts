import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER, TAB_BAR_HEIGHT } from "@/constants/layout";

/** Returns the padding that keeps content clear of system bars and the floating tab bar. */
export function useScreenInsets() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    top: Math.max(top + GAP / 2, GUTTER),
    bottom: Math.max(bottom, GAP) + (isInsideTab ? TAB_BAR_HEIGHT + GAP : 0),
    left,
    right,
  };
}
