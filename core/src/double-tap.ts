import { getDistance, type Point } from "./writing/index.ts";

export const DOUBLE_TAP_WINDOW_MS = 300;
/** In screen points. Less than the distance between the centres of two controls. */
const DOUBLE_TAP_RADIUS = 32;

interface Tap extends Point {
  controlId: string;
  /** When the finger lifted. A busy thread may deliver the event much later. */
  timeStamp: number;
}

/** Returns a function that rejects the second half of a double tap if it lands on another control. */
export function createDoubleTapFilter(): (tap: Tap) => boolean {
  let acceptedTap: Tap = { controlId: "", x: 0, y: 0, timeStamp: -Infinity };

  return function acceptTap(tap) {
    const isMisdirected =
      tap.controlId !== acceptedTap.controlId &&
      tap.timeStamp - acceptedTap.timeStamp < DOUBLE_TAP_WINDOW_MS &&
      getDistance(tap, acceptedTap) < DOUBLE_TAP_RADIUS;
    if (!isMisdirected) acceptedTap = tap;
    return !isMisdirected;
  };
}
