import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";

/** Keeps the status bar readable while a screen with sky at its top is in front. */
export function SkyStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
