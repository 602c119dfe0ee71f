import { Stack } from "expo-router";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { getPresentationOptions } from "./stack-options";

/** The tabs, and the sessions, modals and sheets that open over them. */
export function SignedInStack() {
  return (
    <Stack
      screenOptions={({ route }) => getPresentationOptions(route.name)}
      // A modal's insets differ from the window's.
      screenLayout={({ children, options }) =>
        options.presentation === "modal" ? (
          <SafeAreaProvider>{children}</SafeAreaProvider>
        ) : (
          children
        )
      }
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      <Stack.Screen name="(modals)/upgrade" options={{ headerShown: false }} />
    </Stack>
  );
}
