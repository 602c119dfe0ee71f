import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { TAB_BAR_HEIGHT } from "@/constants/layout";
import { useScreenInsets } from "@/hooks/useScreenInsets";

import { useIsActiveTab } from "./useIsActiveTab";

/** Adds the floating tab bar to the bottom inset, as iOS does. */
export function TabScene({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const bottom = useScreenInsets().bottom + TAB_BAR_HEIGHT;
  const isActive = useIsActiveTab();
  return (
    // The navigator only covers an inactive tab, which leaves it reachable by keyboard.
    <View style={{ flex: 1, display: isActive ? "flex" : "none" }}>
      <SafeAreaInsetsContext value={{ ...insets, bottom }}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
