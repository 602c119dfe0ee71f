import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.5;

/** Tells whether the system text is so large that views which share a row must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
