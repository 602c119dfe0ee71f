import { Stack } from "expo-router";

import { PreloadedScreen } from "./PreloadedScreen";
import { Scene, STACK_OPTIONS } from "./Scene";

/** A stack whose screens draw their own headers. */
export function PlainStack() {
  return (
    <Stack
      screenOptions={STACK_OPTIONS}
      screenLayout={({ children }) => (
        <Scene>
          <PreloadedScreen>{children}</PreloadedScreen>
        </Scene>
      )}
    />
  );
}
