import { AppState } from "react-native";

import type { Subscribe } from "@/services/ports";

export const subscribeToForeground: Subscribe = (listener) => {
  const subscription = AppState.addEventListener("change", (status) => {
    if (status === "active") listener();
  });
  return () => subscription.remove();
};

export function isInForeground(): boolean {
  return AppState.currentState !== "background";
}
