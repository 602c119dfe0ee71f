import { useIsFocused } from "expo-router";
import { useDeferredValue, type PropsWithChildren } from "react";
import { Platform, StyleSheet, View } from "react-native";

/** Mounts a hidden tab in an interruptible render, so that preloading it never delays a tap. */
export function BackgroundTab({ children }: PropsWithChildren) {
  const isPreloaded = useDeferredValue(true, false);
  const isFocused = useIsFocused();
  return (
    <View style={isFocused ? styles.focused : styles.unfocused}>
      {(isFocused || isPreloaded) && children}
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { flex: 1 },
  // The web navigator only stacks its tabs. This keeps a tab's layout but not its keyboard focus.
  unfocused: { flex: 1, ...Platform.select({ web: { visibility: "hidden" } }) },
});
