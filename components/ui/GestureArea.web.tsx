import type { ComponentProps } from "react";
import { GestureDetector } from "react-native-gesture-handler";

export function GestureArea(props: ComponentProps<typeof GestureDetector>) {
  return (
    <div ref={consumeDrags} style={{ display: "contents" }}>
      <GestureDetector {...props} />
    </div>
  );
}

/** Keeps a drag from React's root, which would search every ancestor for a handler at each move. */
function consumeDrags(element: HTMLDivElement) {
  const controller = new AbortController();
  const options = { passive: false, signal: controller.signal };
  element.addEventListener("pointermove", handlePointerMove, options);
  element.addEventListener("touchmove", handleTouchMove, options);
  return () => controller.abort();
}

function handlePointerMove(event: PointerEvent): void {
  if (event.buttons !== 0) event.stopPropagation();
}

function handleTouchMove(event: TouchEvent): void {
  event.stopPropagation();
  // After a quick drag, Chromium runs a fling even where nothing scrolls, and drops the next tap.
  if (event.cancelable) event.preventDefault();
}
