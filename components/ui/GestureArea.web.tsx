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
  const preventDefault = (event: Event) => event.cancelable && event.preventDefault();
  element.addEventListener("touchmove", preventDefault, { passive: false });
  return () => element.removeEventListener("touchmove", preventDefault);
}
