import Ionicons from "@expo/vector-icons/Ionicons";

import { FONT_FAMILIES } from "./typography";

/** The content build writes the subset font files. */
export const FONT_ASSETS = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: require("@/assets/fonts/Inter-Regular.ttf"),
  [FONT_FAMILIES.semibold]: require("@/assets/fonts/Inter-SemiBold.ttf"),
  [FONT_FAMILIES.bold]: require("@/assets/fonts/Inter-Bold.ttf"),
  [FONT_FAMILIES.kanji]: require("@/assets/fonts/KleeOne.ttf"),
  [FONT_FAMILIES.japanese]: require("@/assets/fonts/NotoSansJP.ttf"),
};
