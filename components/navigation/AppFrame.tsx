import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { enableScreens } from "react-native-screens";

import { ToastHost } from "@/components/ui/ToastHost";
import { useBundledFonts } from "@/hooks/useBundledFonts";
import { AppThemeProvider } from "@/providers/AppThemeProvider";

void SplashScreen.preventAutoHideAsync();
// Off by default on the web, where the keyboard could then reach the controls of hidden tabs.
if (Platform.OS === "web") enableScreens();

/** What surrounds every screen: fonts, theme, gestures, keyboard handling and toasts. */
export function AppFrame({ children }: PropsWithChildren) {
  const areFontsReady = useBundledFonts();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <AppThemeProvider>
      <GestureHandlerRootView>
        {/* Preloading flashes the iOS keyboard at launch. */}
        <KeyboardProvider preload={false}>
          <StatusBar style="auto" />
          {children}
          <ToastHost />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppThemeProvider>
  );
}
