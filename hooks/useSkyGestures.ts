import type { Point } from "@sumizora/core";
import type { GestureResponderEvent } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import type { SkyCamera } from "./useSkyCamera";

const MIN_PAN_DISTANCE = 10;
const LONG_PRESS_DURATION_MS = 350;

/** Gets a point in window coordinates. */
type PointHandler = (point: Point) => void;

/** Returns the pan and pinch gesture, and the props of the Pressable that it is attached to. */
export function useSkyGestures(
  { panBy, zoomAbout, startMomentum, stopMomentum }: SkyCamera,
  { onTap, onLongPress }: { onTap: PointHandler; onLongPress: PointHandler },
) {
  const hasMoved = useSharedValue(false);
  /** The distance between two fingers at their last move, or 0. */
  const previousSpan = useSharedValue(0);

  // One handler also does the pinch: a second would double the web's work for each pointer move.
  const gesture = Gesture.Pan()
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onBegin(() => {
      hasMoved.set(false);
      stopMomentum();
    })
    .onStart(() => hasMoved.set(true))
    .onChange((event) => panBy(event.changeX, event.changeY))
    .onEnd((event) => startMomentum(event.velocityX, event.velocityY))
    .onTouchesDown(() => previousSpan.set(0))
    .onTouchesUp(() => previousSpan.set(0))
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      const span = Math.hypot(first.x - second.x, first.y - second.y);
      const focal = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
      if (previousSpan.get() > 0) zoomAbout(focal, span / previousSpan.get());
      previousSpan.set(span);
      hasMoved.set(true);
    });

  function createPressHandler(handlePoint: PointHandler) {
    return ({ nativeEvent }: GestureResponderEvent) => {
      // A browser also sends a click at the end of a drag.
      if (!hasMoved.get()) handlePoint({ x: nativeEvent.pageX, y: nativeEvent.pageY });
    };
  }

  return {
    gesture,
    pressableProps: {
      onPress: createPressHandler(onTap),
      onLongPress: createPressHandler(onLongPress),
      delayLongPress: LONG_PRESS_DURATION_MS,
    },
  };
}
