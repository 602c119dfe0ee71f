import { useCallback } from "react";

import type { WheelZoomViewProps } from "./WheelZoomView";

const WHEEL_ZOOM_RATE = 0.002;
/** A trackpad pinch arrives as small wheel deltas with `ctrlKey` set. */
const PINCH_ZOOM_RATE = 0.01;

export function WheelZoomView({ onZoom, children }: WheelZoomViewProps) {
  const attachListener = useCallback(
    (element: HTMLDivElement) => {
      function handleWheel(event: WheelEvent): void {
        event.preventDefault();
        const { left, top } = element.getBoundingClientRect();
        const rate = event.ctrlKey ? PINCH_ZOOM_RATE : WHEEL_ZOOM_RATE;
        onZoom({ x: event.clientX - left, y: event.clientY - top }, Math.exp(-event.deltaY * rate));
      }
      // React's onWheel is passive, so it cannot stop the browser from zooming the page.
      element.addEventListener("wheel", handleWheel, { passive: false });
      return () => element.removeEventListener("wheel", handleWheel);
    },
    [onZoom],
  );

  return (
    <div ref={attachListener} style={{ position: "absolute", inset: 0 }}>
      {children}
    </div>
  );
}
