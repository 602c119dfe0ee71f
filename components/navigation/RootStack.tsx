import { Stack } from "expo-router";
import { Fragment, useEffect } from "react";

import { useAccount } from "@/hooks/useAccount";

import { preloadScreens } from "./deferred-screen";
import { renderStack } from "./navigator-layouts";

/** A rightward stroke on a writing canvas must never swipe the screen back. */
const CANVAS_SCREEN_OPTIONS = { gestureEnabled: false, fullScreenGestureEnabled: false };

export function RootStack() {
  const account = useAccount();
  const isSignedIn = account !== null;
  useEffect(() => {
    if (!isSignedIn) preloadScreens();
  }, [isSignedIn]);

  return (
    <Stack
      layout={renderStack}
      screenOptions={{ headerShown: false }}
      // Another tab can switch accounts with no sign-out in between.
      screenLayout={({ children }) => <Fragment key={account?.id}>{children}</Fragment>}
    >
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(tabs)" options={CANVAS_SCREEN_OPTIONS} />
        <Stack.Screen name="session" options={CANVAS_SCREEN_OPTIONS} />
        <Stack.Screen name="write/[id]" options={CANVAS_SCREEN_OPTIONS} />
        <Stack.Screen name="known" />
        <Stack.Screen name="upgrade" />
        <Stack.Screen name="story/[id]" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
