import {
  getDistance,
  getEndpoints,
  getPolylineLength,
  type Polyline,
} from "../../writing/polyline.ts";

/** Relative to the length of the shorter of the two strokes. */
const MAX_GAP_RATIO = 0.25;

/** Joins each stroke that starts where the previous one ended: beginners draw 口 as four lines. */
export function joinSplitCorners(strokes: readonly Polyline[]): Polyline[] {
  const joined: Polyline[] = [];
  for (const [index, stroke] of strokes.entries()) {
    const previous = strokes[index - 1];
    // Joining only pairs keeps a box that is drawn clockwise from becoming a single stroke.
    if (previous && previous === joined[joined.length - 1] && isContinuation(previous, stroke)) {
      joined[joined.length - 1] = [...previous, ...stroke];
    } else {
      joined.push(stroke);
    }
  }
  return joined;
}

function isContinuation(previous: Polyline, next: Polyline): boolean {
  const [, end] = getEndpoints(previous);
  const [start] = getEndpoints(next);
  const shorterLength = Math.min(getPolylineLength(previous), getPolylineLength(next));
  return getDistance(end, start) < MAX_GAP_RATIO * shorterLength;
}
