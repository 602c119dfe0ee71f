import { STROKE_BOX_SIZE } from "@sumizora/core";
import { type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";

import { CARD_RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { StrokeLayer } from "./StrokeLayer";

const CROSS_MARGIN = 5;
const CENTER = STROKE_BOX_SIZE / 2;
const CROSS_END = STROKE_BOX_SIZE - CROSS_MARGIN;
const CROSS_PATH = `M${CENTER} ${CROSS_MARGIN}V${CROSS_END}M${CROSS_MARGIN} ${CENTER}H${CROSS_END}`;

/** A square card with a dashed cross. Its content is never the target of a touch. */
export function Paper({ size, children }: PropsWithChildren<{ size: number }>) {
  const { colors } = useTheme();
  return (
    <View style={[styles.paper, { width: size, height: size, backgroundColor: colors.card }]}>
      <Cross color={colors.hairline} />
      {children}
    </View>
  );
}

function Cross({ color }: { color: string }) {
  return (
    <StrokeLayer>
      <Path
        d={CROSS_PATH}
        fill="none"
        stroke={color}
        strokeWidth={0.35}
        strokeDasharray={[1.6, 1.6]}
      />
    </StrokeLayer>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: CARD_RADIUS, overflow: "hidden", pointerEvents: "none" },
});
