import { useCallback, type PointerEvent } from "react";

import type { MouseAreaProps } from "./MouseArea";

const WHEEL_ZOOM_RATE = 0.002;
/** A trackpad pinch arrives as small wheel deltas with `ctrlKey` set. */
const PINCH_ZOOM_RATE = 0.01;

export function MouseArea({ onZoom, onHover, children }: MouseAreaProps) {
  const attachWheelListener = useCallback(
    (element: HTMLDivElement) => {
      function handleWheel(event: WheelEvent): void {
        event.preventDefault();
        const rate = event.ctrlKey ? PINCH_ZOOM_RATE : WHEEL_ZOOM_RATE;
        onZoom({ x: event.clientX, y: event.clientY }, Math.exp(-event.deltaY * rate));
      }
      // React's onWheel is passive, so it cannot stop the browser from zooming the page.
      element.addEventListener("wheel", handleWheel, { passive: false });
      return () => element.removeEventListener("wheel", handleWheel);
    },
    [onZoom],
  );

  function handlePointerMove({ buttons, clientX, clientY }: PointerEvent): void {
    if (buttons === 0) onHover({ x: clientX, y: clientY });
  }

  return (
    <div
      ref={attachWheelListener}
      onPointerMove={handlePointerMove}
      onPointerLeave={() => onHover(undefined)}
      style={{ position: "absolute", inset: 0 }}
    >
      {children}
    </div>
  );
}
