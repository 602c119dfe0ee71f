import { Asset } from "expo-asset";
import { useEffect } from "react";

import { FONT_ASSETS } from "@/constants/fonts";

// A browser loads a registered font when some text needs it. expo-font would load all at launch.
for (const [family, source] of Object.entries(FONT_ASSETS)) {
  document.fonts.add(new FontFace(family, `url("${Asset.fromModule(source).uri}")`));
}

const PRELOAD_DELAY_MS = 300;

/** A browser applies each font when it arrives, so rendering does not wait. */
export function useBundledFonts(): boolean {
  useEffect(() => {
    const timer = setTimeout(preloadFonts, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return true;
}

function preloadFonts(): void {
  // After a failure, system fonts serve.
  document.fonts.forEach((font) => font.load().catch(() => {}));
}
