import type { Point } from "@sumizora/core";
import { Gesture, PointerType } from "react-native-gesture-handler";

import type { SkyCamera } from "./useSkyCamera";

const MAX_TAP_DISTANCE = 10;
const LONG_PRESS_DURATION_MS = 350;

/** Each handler gets a point in the view's own coordinates. */
interface SkyGestureHandlers {
  onTap: (point: Point) => void;
  onLongPress: (point: Point) => void;
  /** Gets undefined when the pointer leaves. */
  onHover: (point: Point | undefined) => void;
}

export function useSkyGestures(camera: SkyCamera, handlers: SkyGestureHandlers) {
  const { panBy, zoomAbout, startMomentum, stopMomentum } = camera;
  const { onTap, onLongPress, onHover } = handlers;

  const pan = Gesture.Pan()
    .minDistance(MAX_TAP_DISTANCE)
    .averageTouches(true)
    .onBegin(() => stopMomentum())
    .onChange((event) => panBy(event.changeX, event.changeY))
    .onEnd((event) => startMomentum(event.velocityX, event.velocityY));
  const pinch = Gesture.Pinch().onChange((event) =>
    zoomAbout({ x: event.focalX, y: event.focalY }, event.scaleChange),
  );
  const tap = Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_DISTANCE).onStart(onTap);
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(LONG_PRESS_DURATION_MS)
    .onStart(onLongPress);
  const hover = Gesture.Hover()
    .runOnJS(true)
    // A browser reports a finger as hovering too.
    .onUpdate((event) => event.pointerType !== PointerType.TOUCH && onHover(event))
    .onFinalize(() => onHover(undefined));

  return Gesture.Simultaneous(
    hover,
    Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap),
  );
}
