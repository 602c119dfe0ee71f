import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

/** A module of its own, so that a still sky does not load Reanimated at launch. */
export function FadeInLayer({ children }: PropsWithChildren) {
  return (
    <Animated.View entering={FadeIn.delay(250).duration(900)} style={StyleSheet.absoluteFill}>
      {children}
    </Animated.View>
  );
}
