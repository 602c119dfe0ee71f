import { flattenPath, getPolylineLength } from "@sumizora/core";

import { GrowingPath, type GrowingPathProps } from "./GrowingPath";

const BASE_DURATION_MS = 90;
const DURATION_MS_PER_UNIT = 2.5;

interface AnimatedStrokeProps extends Pick<GrowingPathProps, "path" | "color" | "onFinish"> {
  /** 1 is brisk; 0.4 is slow enough to follow with a finger. */
  speed?: number;
}

/** Draws one stroke from start to end, inside an Svg. Change its key to play it again. */
export function AnimatedStroke({ path, speed = 1, ...pathProps }: AnimatedStrokeProps) {
  // The polyline is slightly shorter than the curve.
  const length = getPolylineLength(flattenPath(path)) + 1;
  const durationMs = (BASE_DURATION_MS + length * DURATION_MS_PER_UNIT) / speed;
  return <GrowingPath {...pathProps} path={path} length={length} durationMs={durationMs} />;
}
