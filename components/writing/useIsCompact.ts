import { useWindowDimensions } from "react-native";

const MIN_SPACIOUS_HEIGHT = 700;

/** True in a low window, where everything else shrinks to leave room for the canvas. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_SPACIOUS_HEIGHT;
}
