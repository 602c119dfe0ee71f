import { Platform, StyleSheet, View, type ViewProps } from "react-native";

/** Fills its parent. While hidden it keeps its layout, so showing it costs only a paint. */
export function HideableView({ isVisible, ...viewProps }: ViewProps & { isVisible: boolean }) {
  return (
    <View
      // Without this, phones flatten the visible view and so move every child when it changes.
      collapsable={false}
      // On the web, `visibility` does this, and `aria-hidden` around the focus logs a warning.
      aria-hidden={Platform.OS !== "web" && !isVisible}
      style={[styles.view, !isVisible && styles.hidden]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  view: {
    position: "absolute",
    inset: 0,
    // Stops a change inside from laying out the ancestors again.
    ...Platform.select({ web: { contain: "size layout" } }),
  },
  hidden: Platform.select({
    web: { visibility: "hidden" },
    ios: { opacity: 0, pointerEvents: "none" },
    // Android gives up the layout, because a keyboard can focus a transparent button.
    default: { display: "none" },
  }),
});
