import { Stack } from "expo-router";
import { Fragment } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/useAccount";
import { useServices } from "@/hooks/useServices";

export function RootStack() {
  const account = useAccount();
  const hasEarlierCopy = useStore(useServices().auth.store, (state) => state.earlierCopy !== null);
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      // Another tab can switch accounts with no sign-out in between.
      screenLayout={({ children }) => <Fragment key={account?.id}>{children}</Fragment>}
    >
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={hasEarlierCopy}>
        <Stack.Screen name="earlier-copy" />
      </Stack.Protected>
      <Stack.Protected guard={account === null && !hasEarlierCopy}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
