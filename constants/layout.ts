/** Page gutter and card padding. */
export const GUTTER = 16;
/** Space between neighbouring cards or buttons. */
export const GAP = 12;
export const CARD_RADIUS = 24;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const MAX_COLUMN_WIDTH = 560;
export const TAB_BAR_HEIGHT = 64;

/** Centres content in a column on wide windows. */
export const COLUMN_STYLE = {
  width: "100%",
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: "center",
  paddingHorizontal: GUTTER,
} as const;
