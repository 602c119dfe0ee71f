import { Tabs } from "expo-router/js-tabs";
import { useEffect } from "react";

import { usePreloadCount } from "@/hooks/usePreloadCount";
import { requestCatalogue } from "@/services/catalogue";

import { TabBar } from "./TabBar";
import { TABS } from "./tabs";

/** After the first screen, loads the dataset and then the hidden tabs, one at a time. */
export function AppTabs() {
  const preloadCount = usePreloadCount(TABS.length);
  useEffect(() => {
    if (preloadCount === 1) requestCatalogue();
  }, [preloadCount]);

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }, index) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ lazy: index >= preloadCount }} />
      ))}
    </Tabs>
  );
}
