import { useWindowDimensions } from "react-native";

import { GUTTER, MAX_COLUMN_WIDTH } from "@/constants/layout";

import { useScreenInsets } from "./useScreenInsets";

/** Returns the width inside a full-width Card, so that a chart can draw on its first render. */
export function useCardContentWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useScreenInsets();
  return Math.min(width - left - right, MAX_COLUMN_WIDTH) - 4 * GUTTER;
}
