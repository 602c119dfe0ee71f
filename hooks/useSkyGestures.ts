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

  const pan = Gesture.Pan()
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onBegin(() => {
      hasMoved.set(false);
      stopMomentum();
    })
    .onStart(() => hasMoved.set(true))
    .onChange((event) => panBy(event.changeX, event.changeY))
    .onEnd((event) => startMomentum(event.velocityX, event.velocityY));
  const pinch = Gesture.Pinch()
    .onStart(() => hasMoved.set(true))
    .onChange((event) => zoomAbout({ x: event.focalX, y: event.focalY }, event.scaleChange));

  function createPressHandler(handlePoint: PointHandler) {
    return ({ nativeEvent }: GestureResponderEvent) => {
      // A browser also sends a click at the end of a drag.
      if (!hasMoved.get()) handlePoint({ x: nativeEvent.pageX, y: nativeEvent.pageY });
    };
  }

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    pressableProps: {
      onPress: createPressHandler(onTap),
      onLongPress: createPressHandler(onLongPress),
      delayLongPress: LONG_PRESS_DURATION_MS,
    },
  };
}
