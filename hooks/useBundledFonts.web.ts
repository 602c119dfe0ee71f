import { loadAsync } from "expo-font";

import { FONT_ASSETS } from "@/constants/fonts";

// After a failure, system fonts serve.
loadAsync(FONT_ASSETS).catch(() => {});

/** A browser applies each font when it arrives, so rendering does not wait. */
export function useBundledFonts(): boolean {
  return true;
}
