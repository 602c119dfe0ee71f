import type { Point } from "@sumizora/core";
import { Platform, type GestureResponderEvent } from "react-native";
import { Gesture, type TouchData } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { useTapGuard } from "@/components/ui/useTapGuard";

import type { SkyCamera } from "./useSkyCamera";

const MIN_PAN_DISTANCE = 10;
const LONG_PRESS_DURATION_MS = 350;
const IS_WEB = Platform.OS === "web";

/** The midpoint of two fingers, and the distance between them. */
interface Pinch extends Point {
  span: number;
}

function measurePinch([first, second]: TouchData[]): Pinch | null {
  "worklet";
  if (!first || !second) return null;
  const span = Math.max(1, Math.hypot(first.x - second.x, first.y - second.y));
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, span };
}

/** Gets a point in window coordinates. */
type PointHandler = (point: Point) => void;

/** Returns the pan and pinch gesture, and the props of the Pressable that it is attached to. */
export function useSkyGestures(
  { panBy, zoomAbout, startMomentum, stopMomentum }: SkyCamera,
  { onTap, onLongPress }: { onTap: PointHandler; onLongPress: PointHandler },
) {
  const acceptPress = useTapGuard();
  const hasMoved = useSharedValue(false);
  const latestPinch = useSharedValue<Pinch | null>(null);
  const appliedPinch = useSharedValue<Pinch | null>(null);

  const applyPinch = () => {
    "worklet";
    const previous = appliedPinch.get();
    const current = latestPinch.get();
    appliedPinch.set(current);
    if (!previous || !current || previous === current) return;
    panBy(current.x - previous.x, current.y - previous.y);
    zoomAbout(current, current.span / previous.span);
  };

  const resetPinch = (pinch: Pinch | null) => {
    "worklet";
    latestPinch.set(pinch);
    appliedPinch.set(pinch);
  };

  // One handler also does the pinch: a second would double the web's work for each pointer move.
  const gesture = Gesture.Pan()
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onBegin(() => {
      hasMoved.set(false);
      stopMomentum();
    })
    .onStart(() => hasMoved.set(true))
    .onChange(({ numberOfPointers, changeX, changeY }) => {
      if (numberOfPointers < 2) panBy(changeX, changeY);
    })
    .onEnd((event) => startMomentum(event.velocityX, event.velocityY))
    .onTouchesDown(({ allTouches }) => resetPinch(measurePinch(allTouches)))
    .onTouchesUp(() => resetPinch(null))
    .onTouchesMove(({ allTouches }) => {
      if (allTouches.length < 2) return;
      latestPinch.set(measurePinch(allTouches));
      hasMoved.set(true);
      // A browser reports each finger separately, and would restyle the sky between the two.
      if (IS_WEB) requestAnimationFrame(applyPinch);
      else applyPinch();
    });

  function createPressHandler(handlePoint: PointHandler) {
    return (event: GestureResponderEvent) => {
      // A browser also sends a click at the end of a drag.
      if (hasMoved.get() || !acceptPress(event)) return;
      handlePoint({ x: event.nativeEvent.pageX, y: event.nativeEvent.pageY });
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
