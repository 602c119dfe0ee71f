import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren } from "react";

import { ToastHost } from "@/components/ui/ToastHost";
import { useBundledFonts } from "@/hooks/useBundledFonts";
import { AppThemeProvider } from "@/providers/AppThemeProvider";

import { InputProviders } from "./InputProviders";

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
      <InputProviders>
        <StatusBar style="auto" />
        {children}
        <ToastHost />
      </InputProviders>
    </AppThemeProvider>
  );
}
