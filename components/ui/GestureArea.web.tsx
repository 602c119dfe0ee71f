import type { ComponentProps } from "react";
import { GestureDetector } from "react-native-gesture-handler";

export function GestureArea(props: ComponentProps<typeof GestureDetector>) {
  return (
    <div ref={preventFlings} style={{ display: "contents" }}>
      <GestureDetector {...props} />
    </div>
  );
}

/** After a quick drag, Chromium runs a fling even where nothing scrolls, and drops the next tap. */
function preventFlings(element: HTMLDivElement) {
  element.addEventListener("touchmove", cancelEvent, { passive: false });
  return () => element.removeEventListener("touchmove", cancelEvent);
}

function cancelEvent(event: TouchEvent): void {
  if (event.cancelable) event.preventDefault();
}
