import { Tabs } from "expo-router/js-tabs";

import { TabBar } from "./TabBar";
import { TABS } from "./tabs";

export function AppTabs() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
