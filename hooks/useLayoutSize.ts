import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns a view's size, undefined before its first layout, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState<{ width: number; height: number }>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden view reports zero; keeping its last size preserves its state.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  }

  return [size, handleLayout] as const;
}
