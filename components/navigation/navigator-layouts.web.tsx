import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { HideableView } from "@/components/ui/HideableView";
import { TAB_BAR_HEIGHT } from "@/constants/layout";
import { useHasBeenTrue } from "@/hooks/useHasBeenTrue";

import type { StackLayout, TabsLayout } from "./navigator-layouts";
import { TabBar } from "./TabBar";

// These replace the navigators' own web views, which discard the layout of a covered screen, leave
// hidden tabs reachable by keyboard, and add about 90 ancestors that every event must traverse.

export const renderStack: StackLayout = ({ state, descriptors }) => (
  <>
    {state.routes.map(({ key }, index) => (
      <HideableView key={key} isVisible={index === state.index}>
        {descriptors[key]?.render()}
      </HideableView>
    ))}
  </>
);

export const renderTabs: TabsLayout = ({ state, descriptors, navigation }) => (
  <>
    <BottomTabBarHeightContext value={TAB_BAR_HEIGHT}>
      {state.routes.map(({ key }, index) => (
        <TabScene
          key={key}
          isActive={index === state.index}
          isLazy={descriptors[key]?.options.lazy}
        >
          {descriptors[key]?.render()}
        </TabScene>
      ))}
    </BottomTabBarHeightContext>
    <TabBar state={state} navigation={navigation} />
  </>
);

interface TabSceneProps extends PropsWithChildren {
  isActive: boolean;
  isLazy?: boolean;
}

function TabScene({ isActive, isLazy = true, children }: TabSceneProps) {
  const wasActive = useHasBeenTrue(isActive);
  // Not null: React's first removal of a view deoptimises it in V8, which must not hit an input.
  if (isLazy && !wasActive) return <View />;
  return <HideableView isVisible={isActive}>{children}</HideableView>;
}
