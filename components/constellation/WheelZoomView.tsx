import type { Point } from "@sumizora/core";
import type { PropsWithChildren } from "react";

export interface WheelZoomViewProps extends PropsWithChildren {
  onZoom: (focal: Point, factor: number) => void;
}

/** Phones have no wheel; the web version of this file listens for one. */
export function WheelZoomView({ children }: WheelZoomViewProps) {
  return children;
}
