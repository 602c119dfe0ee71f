import { Children, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/useIsLargeText";

/** Gives buttons equal widths, and stacks them when the system text is very large. */
export function EqualRow({ children }: PropsWithChildren) {
  if (useIsLargeText()) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  row: { flexDirection: "row", gap: GAP },
  cell: { flex: 1 },
});
