import { STROKE_BOX_SIZE } from "@sumizora/core";

export const STROKE_VIEW_BOX = `0 0 ${STROKE_BOX_SIZE} ${STROKE_BOX_SIZE}`;

/** The Path props shared by every drawn stroke. */
export const STROKE_PROPS = {
  fill: "none",
  strokeWidth: 4.6,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;
