import { Platform, StyleSheet, View, type ViewProps } from "react-native";

export interface HideableViewProps extends Pick<ViewProps, "children"> {
  isVisible: boolean;
}

/** Fills its parent. While hidden it keeps its layout, so showing it costs only a paint. */
export function HideableView({ isVisible, children }: HideableViewProps) {
  return (
    <View
      // Without this, phones flatten the visible view and so move every child when it changes.
      collapsable={false}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: Platform.select({
    ios: { opacity: 0, pointerEvents: "none" },
    // Android gives up the layout, because a keyboard can focus a transparent button.
    default: { display: "none" },
  }),
});
