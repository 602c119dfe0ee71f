import type { Point } from "@sumizora/core";
import type { PropsWithChildren } from "react";

/** Points are in window coordinates. */
export interface MouseAreaProps extends PropsWithChildren {
  onZoom: (focal: Point, factor: number) => void;
  /** Gets undefined when the pointer leaves. */
  onHover: (point: Point | undefined) => void;
}

/** Phones have no mouse; the web version of this file listens for its wheel and hover. */
export function MouseArea({ children }: MouseAreaProps) {
  return children;
}
