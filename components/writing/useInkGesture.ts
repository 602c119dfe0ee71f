import { STROKE_BOX_SIZE, type Point } from "@sumizora/core";
import { useEffect, useState } from "react";
import { Gesture, type GestureTouchEvent } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { addTrace, extendTrace, type PointerTrace } from "./pointer-traces";

/** `points` are in the stroke box. `isMultiTouch` is true if a second finger also moved. */
export type StrokeHandler = (points: Point[], isMultiTouch: boolean) => void;

export interface InkValues {
  /** The first trace is the stroke being drawn. */
  traces: SharedValue<PointerTrace[]>;
  /** A finished stroke, which stays visible until React has rendered whatever replaces it. */
  liftedPoints: SharedValue<Point[]>;
}

/** Collects a stroke on the UI thread, and involves React only when the pointer lifts. */
export function useInkGesture(canvasSize: number, onStroke: StrokeHandler) {
  const traces = useSharedValue<PointerTrace[]>([]);
  const liftedPoints = useSharedValue<Point[]>([]);
  const [strokeCount, setStrokeCount] = useState(0);

  useEffect(() => liftedPoints.set([]), [liftedPoints, strokeCount]);

  const gesture = createInkGesture({ traces, liftedPoints }, canvasSize, (points, isMultiTouch) => {
    onStroke(points, isMultiTouch);
    setStrokeCount((count) => count + 1);
  });
  return { gesture, traces, liftedPoints };
}

function createInkGesture(
  { traces, liftedPoints }: InkValues,
  canvasSize: number,
  onStroke: StrokeHandler,
) {
  const scale = STROKE_BOX_SIZE / canvasSize;

  function applyTouches(event: GestureTouchEvent, updateTraces: typeof addTrace): void {
    "worklet";
    for (const { id, x, y } of event.changedTouches) {
      traces.set(updateTraces(traces.get(), id, { x: x * scale, y: y * scale }));
    }
  }

  // The pan claims the touch at once, so that no enclosing view scrolls or swipes back.
  return Gesture.Pan()
    .minDistance(0)
    .shouldCancelWhenOutside(false)
    .onTouchesDown((event) => applyTouches(event, addTrace))
    .onTouchesMove((event) => applyTouches(event, extendTrace))
    .onTouchesUp((event) => {
      applyTouches(event, extendTrace);
      const liftedIds = event.changedTouches.map((touch) => touch.id);
      const [ink] = traces.get();
      const remaining = traces.get().filter((trace) => !liftedIds.includes(trace.pointerId));
      const isInkLifted = ink !== undefined && liftedIds.includes(ink.pointerId);
      if (isInkLifted && (ink.hasMoved || remaining.length === 0)) {
        liftedPoints.set(ink.points);
        traces.set([]);
        scheduleOnRN(onStroke, ink.points, ink.isMultiTouch);
      } else {
        traces.set(remaining);
      }
    })
    .onTouchesCancelled(() => traces.set([]));
}
