import { Stack } from "expo-router";
import { Fragment } from "react";

import { useAccount } from "@/hooks/useAccount";

export function RootStack() {
  const account = useAccount();
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      // Another tab can switch accounts with no sign-out in between.
      screenLayout={({ children }) => <Fragment key={account?.id}>{children}</Fragment>}
    >
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={account === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
