import type { Point } from "@sumizora/core";
import type { PropsWithChildren } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

interface TouchAreaProps extends PropsWithChildren {
  /** Describes the picture. A Readout gives its values to screen readers and keyboards. */
  label: string;
  onTouch: (point: Point) => void;
}

/** Reports where a chart is touched or dragged, and still lets the page scroll. */
export function TouchArea({ label, onTouch, children }: TouchAreaProps) {
  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    onTouch({ x: nativeEvent.locationX, y: nativeEvent.locationY });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.area}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Touch locations are relative to the touched view, so no child may be the target.
  area: { pointerEvents: "box-only", userSelect: "none" },
});
