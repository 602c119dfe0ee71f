import { Tabs } from "expo-router/js-tabs";

import { TABS } from "./tabs";
import { WebTabBar } from "./WebTabBar";

/** A browser has no tab bar of its own. */
export function AppTabs() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <WebTabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
