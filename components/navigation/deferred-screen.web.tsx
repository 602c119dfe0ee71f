import { useEffect, type ComponentType } from "react";
import { useStore } from "zustand";

import { ResourcePending } from "@/components/ui/ResourcePending";
import { Screen } from "@/components/ui/Screen";
import { createLazyResource } from "@/services/lazy-resource";

import type { ScreenName } from "./deferred-screen";

// One script for all of them: with several, Expo would load the code that they share at launch.
const screensResource = createLazyResource(() => import("./screens"));

export const preloadScreens = screensResource.requestValue;

export function getDeferredScreen(name: ScreenName): ComponentType {
  return function DeferredScreen() {
    const { value: screens, hasFailed } = useStore(screensResource.store);
    useEffect(() => preloadScreens(), []);

    const LoadedScreen = screens?.[name];
    if (LoadedScreen) return <LoadedScreen />;
    return (
      <Screen exit={hasFailed ? "back" : undefined}>
        <ResourcePending resource={screensResource} />
      </Screen>
    );
  };
}
