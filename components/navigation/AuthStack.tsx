import { Stack } from "expo-router";

import { HEADER_OPTIONS } from "./stack-options";

export function AuthStack() {
  return (
    <Stack screenOptions={HEADER_OPTIONS}>
      <Stack.Screen name="welcome" options={{ headerShown: false }} />
    </Stack>
  );
}
