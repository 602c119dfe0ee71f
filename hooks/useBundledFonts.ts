import { useFonts } from "expo-font";

import { FONT_ASSETS } from "@/constants/fonts";

/** Loads the fonts and returns whether text can be shown. After a failure, system fonts serve. */
export function useBundledFonts(): boolean {
  const [areLoaded, error] = useFonts(FONT_ASSETS);
  return areLoaded || error !== null;
}
