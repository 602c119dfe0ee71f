import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { STROKE_VIEW_BOX } from "@/components/kanji/stroke-props";

/** Fills its square parent with the stroke box. On phones a change redraws only its own layer. */
export function StrokeLayer({ children }: PropsWithChildren) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={STROKE_VIEW_BOX}>
        {children}
      </Svg>
    </View>
  );
}
