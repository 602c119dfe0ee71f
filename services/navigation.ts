import { router } from "expo-router";

/** Goes back, or to Study when the screen was opened by URL and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
