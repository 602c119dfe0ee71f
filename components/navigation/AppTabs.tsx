import { Tabs } from "expo-router/js-tabs";
import { useEffect } from "react";

import { requestCatalogue } from "@/services/catalogue";

import { PRELOAD_DELAY_MS } from "./PreloadedScreen";
import { TabBar } from "./TabBar";
import { TABS } from "./tabs";
import { TabScene } from "./TabScene";

export function AppTabs() {
  useEffect(() => {
    const timer = setTimeout(requestCatalogue, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
