import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ConfirmationHost } from "@/components/ui/confirm-action";
import { ToastHost } from "@/components/ui/ToastHost";
import { FONT_ASSETS } from "@/constants/fonts";
import { AppThemeProvider } from "@/providers/AppThemeProvider";

void SplashScreen.preventAutoHideAsync();

/** What surrounds every screen: fonts, theme, gestures, keyboard handling, toasts and alerts. */
export function AppFrame({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // A browser applies each font when it arrives. After a failure, system fonts serve.
  const areFontsReady = Platform.OS === "web" || areFontsLoaded || fontError !== null;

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
          <ConfirmationHost />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppThemeProvider>
  );
}
