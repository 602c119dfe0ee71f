import { Stack } from "expo-router";

import { renderStack } from "./navigator-layouts";
import { PreloadedScreen } from "./PreloadedScreen";

/** A stack whose screens draw their own headers. */
export function PlainStack() {
  return (
    <Stack
      layout={renderStack}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <PreloadedScreen>{children}</PreloadedScreen>}
    />
  );
}
