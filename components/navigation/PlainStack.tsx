import { Stack } from "expo-router";

import { PreloadedScreen } from "./PreloadedScreen";

/** A stack whose screens draw their own headers. */
export function PlainStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <PreloadedScreen>{children}</PreloadedScreen>}
    />
  );
}
