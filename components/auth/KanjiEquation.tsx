import type { Catalogue, Kanji } from "@sumizora/core";
import { Fragment, useState, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withTiming,
} from "react-native-reanimated";

import { getPartColor } from "@/components/kanji/part-colors";
import { AppText } from "@/components/ui/AppText";
import { DARK_THEME } from "@/constants/palette";

import { PartDrawing } from "./PartDrawing";

/** The widths of a part and of an operator, relative to the kanji's. */
const PART_SCALE = 0.64;
const OPERATOR_SCALE = 0.3;
const MERGE_TIMING = { duration: 900, easing: Easing.inOut(Easing.cubic) };

interface KanjiEquationProps {
  kanji: Kanji;
  catalogue: Catalogue;
  size: number;
}

/** The parts of `kanji` draw themselves in turn, then move together to form it. */
export function KanjiEquation({ kanji, catalogue, size }: KanjiEquationProps) {
  const isMotionReduced = useReducedMotion();
  const [drawnCount, setDrawnCount] = useState(isMotionReduced ? Infinity : 0);
  const parts = kanji.parts.map(({ id, strokeIndexes }) => ({
    color: getPartColor(DARK_THEME, kanji, id),
    ownStrokes: catalogue.itemsById.get(id ?? "")?.strokes ?? [],
    strokesInKanji: kanji.strokes.filter((_, index) => strokeIndexes.includes(index)),
  }));
  const countStrokesBefore = (partIndex: number) =>
    parts.slice(0, partIndex).flatMap(({ ownStrokes }) => ownStrokes).length;
  const getDistanceToKanji = (partIndex: number) =>
    size * ((parts.length - partIndex) * (PART_SCALE + OPERATOR_SCALE) + (1 - PART_SCALE) / 2);

  return (
    <View style={styles.row}>
      {parts.map(({ color, ownStrokes }, index) => (
        <Fragment key={index}>
          <PartDrawing
            strokes={ownStrokes}
            color={color}
            size={size * PART_SCALE}
            activeIndex={drawnCount - countStrokesBefore(index)}
            onStrokeFinish={() => setDrawnCount(drawnCount + 1)}
          />
          <AppText
            variant="heading"
            color="skyMuted"
            align="center"
            allowFontScaling={false}
            style={{ width: size * OPERATOR_SCALE }}
          >
            {index < parts.length - 1 ? "+" : "="}
          </AppText>
        </Fragment>
      ))}
      <View style={{ width: size, height: size }}>
        {parts.map(({ color, strokesInKanji }, index) => (
          <MergingPart
            key={index}
            distance={getDistanceToKanji(index)}
            isMerged={drawnCount >= countStrokesBefore(parts.length)}
          >
            <PartDrawing strokes={strokesInKanji} color={color} size={size} />
          </MergingPart>
        ))}
      </View>
    </View>
  );
}

/** Fades in as it moves into place from `distance` points to its left. */
function MergingPart({
  distance,
  isMerged,
  children,
}: PropsWithChildren<{ distance: number; isMerged: boolean }>) {
  const progress = useDerivedValue(() => withTiming(isMerged ? 1 : 0, MERGE_TIMING));
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 1], [0, 1, 1]),
    transform: [
      { translateX: interpolate(progress.get(), [0, 1], [-distance, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [PART_SCALE, 1]) },
    ],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
});
