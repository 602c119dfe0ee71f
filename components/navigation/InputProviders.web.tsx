import type { PropsWithChildren } from "react";

/** In a browser, neither gestures nor the keyboard need a provider. */
export function InputProviders({ children }: PropsWithChildren) {
  return children;
}
