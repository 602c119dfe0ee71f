import type { PropsWithChildren } from "react";

export const STACK_OPTIONS = { headerShown: false };

/** On a phone, the navigator itself hides a covered screen. */
export function Scene({ children }: PropsWithChildren) {
  return children;
}
