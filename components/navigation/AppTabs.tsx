import { Tabs } from "expo-router/js-tabs";
import { useEffect, useState } from "react";

import { requestCatalogue } from "@/services/catalogue";

import { BackgroundTab } from "./BackgroundTab";
import { TabBar } from "./TabBar";
import { TABS } from "./tabs";

const PRELOAD_DELAY_MS = 300;

/** Once the first tab has appeared, the dataset and the other tabs load behind it. */
export function AppTabs() {
  const [isLaunching, setIsLaunching] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => {
      requestCatalogue();
      setIsLaunching(false);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy: isLaunching }}
      screenLayout={({ children }) => <BackgroundTab>{children}</BackgroundTab>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
