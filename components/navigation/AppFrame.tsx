import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ToastHost } from "@/components/ui/ToastHost";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { useBundledFonts } from "@/hooks/useBundledFonts";
import { AppThemeProvider } from "@/providers/AppThemeProvider";

void SplashScreen.preventAutoHideAsync();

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
