/** A writing screen cannot scroll, so larger text would leave no room for the canvas. */
export const MAX_FONT_SCALE = 1.4;

export const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} as const;
