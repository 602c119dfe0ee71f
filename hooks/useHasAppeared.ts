import { useDeferredValue } from "react";

/** False in a component's first frame. Whatever waits for true renders in the background. */
export function useHasAppeared(): boolean {
  return useDeferredValue(true, false);
}
