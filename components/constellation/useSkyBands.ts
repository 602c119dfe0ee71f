import type { ViewSize } from "@sumizora/core";
import { useWindowDimensions } from "react-native";

import { useScreenInsets } from "@/hooks/useScreenInsets";

/** Text over the sky grows no further, so that it leaves room for the stars. */
export const MAX_SKY_FONT_SCALE = 1.3;

// In points, at the default text size.
const HEADER_HEIGHT = 96;
const CONTROLS_HEIGHT = 48;
const CARD_HEIGHT = 72;
const RELATIVES_HEIGHT = 68;
const MIN_BAND_HEIGHT = 100;
/** Below this height, the card is beside the controls, where it leaves the centre clear. */
const MIN_STACKED_HEIGHT = 480;

export type SkyBands = ReturnType<typeof useSkyBands>;

/** Returns the strips of a screen of `size` that the header and each form of the footer leave clear. */
export function useSkyBands(size: ViewSize) {
  const insets = useScreenInsets();
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_SKY_FONT_SCALE);
  const isFooterStacked = size.height >= MIN_STACKED_HEIGHT;

  function getBand(cardHeight: number) {
    const top = insets.top + HEADER_HEIGHT * fontScale;
    const footerHeight = (CONTROLS_HEIGHT + (isFooterStacked ? cardHeight : 0)) * fontScale;
    const height = Math.max(size.height - top - footerHeight - insets.bottom, MIN_BAND_HEIGHT);
    return { top, width: size.width - insets.left - insets.right, height };
  }

  const withoutCard = getBand(0);
  return {
    isFooterStacked,
    // Rounded, so that a small change of size does not rearrange the stars.
    aspectRatio: Math.ceil((20 * withoutCard.width) / withoutCard.height) / 20,
    withoutCard,
    withCard: getBand(CARD_HEIGHT),
    withRelatives: getBand(CARD_HEIGHT + RELATIVES_HEIGHT),
  };
}
