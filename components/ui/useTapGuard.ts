import { createDoubleTapFilter } from "@sumizora/core";
import { NavigationContext } from "expo-router/react-navigation";
import { use, useId } from "react";
import type { GestureResponderEvent } from "react-native";

const acceptTap = createDoubleTapFilter();

/**
 * Returns a function that rejects a press that was not meant for the calling control: its screen is
 * already leaving, or the first half of a double tap put it under the finger.
 */
export function useTapGuard(): (event: GestureResponderEvent) => boolean {
  const controlId = useId();
  const navigation = use(NavigationContext);

  return function acceptPress({ nativeEvent, timeStamp }) {
    if (navigation && !navigation.isFocused()) return false;
    // A press by keyboard or screen reader has no position.
    if (!nativeEvent?.pageX) return true;
    return acceptTap({ controlId, x: nativeEvent.pageX, y: nativeEvent.pageY, timeStamp });
  };
}
