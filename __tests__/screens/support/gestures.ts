import { flattenPath, loadCatalogue, STROKE_BOX_SIZE, type Point } from "@sumizora/core";
import { act } from "expo-router/testing-library";
import { Dimensions } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { advanceTime } from "./app";
import { getVisibleByType } from "./navigation";

/** The `eventType` values of Gesture Handler's touch events, which it does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };

export function getGestures() {
  return getVisibleByType(GestureDetector).flatMap(({ props }) => props.gesture.toGestureArray());
}

/** Sends `events` to the gesture of type `handlerName` on the current screen. */
export async function fireGesture(handlerName: string, events: object[]) {
  const gesture = getGestures().find((candidate) => candidate.handlerName === handlerName);
  act(() => fireGestureHandler(gesture, events));
  await advanceTime();
}

/** `points` are in the stroke box. The canvas is as wide as the window. */
export async function drawStroke(points: Point[]) {
  const scale = Dimensions.get("window").width / STROKE_BOX_SIZE;
  const createTouch = (eventType: number, { x, y }: Point) => ({
    eventType,
    changedTouches: [{ id: 0, x: x * scale, y: y * scale }],
  });
  await fireGesture("PanGestureHandler", [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    createTouch(TOUCH_EVENT_TYPES.down, points[0]),
    ...points.map((point) => createTouch(TOUCH_EVENT_TYPES.move, point)),
    createTouch(TOUCH_EVENT_TYPES.up, points.at(-1)),
    { state: State.END },
  ]);
}

export async function getStrokePoints(kanjiId: string) {
  return (await loadCatalogue()).itemsById.get(kanjiId).strokes.map((path) => flattenPath(path));
}

export async function writeKanji(kanjiId: string) {
  for (const points of await getStrokePoints(kanjiId)) await drawStroke(points);
}
