import { useState, type PropsWithChildren } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useIsActiveTab } from "./useIsActiveTab";

/** Mounts a tab at its first visit. `NativeTabs` would mount all of them at launch. */
export function TabScene({ children }: PropsWithChildren) {
  const isActive = useIsActiveTab();
  const [wasVisited, setWasVisited] = useState(isActive);
  if (isActive && !wasVisited) setWasVisited(true);

  // Measures the tab's own insets: iOS draws the tab bar over the content, and Android below it.
  return <SafeAreaProvider>{wasVisited && children}</SafeAreaProvider>;
}
