import type { Point } from "@sumizora/core";
import type { GestureResponderEvent } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { useTapGuard } from "@/components/ui/useTapGuard";

import type { SkyCamera } from "./useSkyCamera";

const MIN_PAN_DISTANCE = 10;

/** Gets a point in window coordinates. */
type PointHandler = (point: Point) => void;

/** Returns the pan and pinch gesture, and the props of the Pressable that it is attached to. */
export function useSkyGestures(
  { panBy, zoomAbout, startMomentum, stopMomentum }: SkyCamera,
  { onTap, onLongPress }: { onTap: PointHandler; onLongPress: PointHandler },
) {
  const acceptPress = useTapGuard();
  const hasMoved = useSharedValue(false);
  const hasStoppedGlide = useSharedValue(false);

  const pan = Gesture.Pan()
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onBegin(() => {
      hasMoved.set(false);
      hasStoppedGlide.set(stopMomentum());
    })
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      // Two fingers are never a tap, so the sky follows them from their first move.
      if (numberOfTouches > 1) stateManager.activate();
    })
    .onStart(() => hasMoved.set(true))
    .onChange(({ changeX, changeY }) => panBy(changeX, changeY))
    .onEnd(({ velocityX, velocityY }) => startMomentum(velocityX, velocityY));

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) =>
    zoomAbout({ x: focalX, y: focalY }, scaleChange),
  );

  function createPressHandler(handlePoint: PointHandler) {
    return (event: GestureResponderEvent) => {
      // A browser also sends a click at the end of a drag.
      if (hasMoved.get() || hasStoppedGlide.get() || !acceptPress(event)) return;
      handlePoint({ x: event.nativeEvent.pageX, y: event.nativeEvent.pageY });
    };
  }

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    pressableProps: {
      onPress: createPressHandler(onTap),
      onLongPress: createPressHandler(onLongPress),
    },
  };
}
