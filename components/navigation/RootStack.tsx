import { Stack } from "expo-router";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/useAccount";
import { useServices } from "@/hooks/useServices";

export function RootStack() {
  const account = useAccount();
  const hasEarlierCopy = useStore(useServices().auth.store, (state) => state.earlierCopy !== null);
  return (
    <Stack screenOptions={{ headerShown: false }}>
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
