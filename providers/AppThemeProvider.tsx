import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { createContext, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";

import { DARK_THEME, LIGHT_THEME } from "@/constants/palette";

export const ThemeContext = createContext(LIGHT_THEME);

/** Follows the system colour scheme, for the app's views and for the navigators. */
export function AppThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const { page, text, accent } = theme.colors;
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: page, card: page, text, primary: accent },
  };

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
