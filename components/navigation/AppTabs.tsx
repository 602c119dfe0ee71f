import { Tabs } from "expo-router/js-tabs";
import { useEffect } from "react";

import { usePreloadCount } from "@/hooks/usePreloadCount";
import { catalogueResource } from "@/services/catalogue";

import { preloadScreens } from "./deferred-screen";
import { renderTabs } from "./navigator-layouts";
import { TabBar } from "./TabBar";
import { TABS } from "./tabs";

/** After the first screen, loads the other screens and the dataset, then the hidden tabs, one at a time. */
export function AppTabs() {
  const preloadCount = usePreloadCount(TABS.length);
  useEffect(() => {
    if (preloadCount !== 1) return;
    preloadScreens();
    catalogueResource.requestValue();
  }, [preloadCount]);

  return (
    <Tabs
      layout={renderTabs}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }, index) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ lazy: index >= preloadCount }} />
      ))}
    </Tabs>
  );
}
