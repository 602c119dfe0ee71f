import { fitToModel, type Confusion, type Kanji } from "@sumizora/core";
import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";

import { STROKE_PROPS } from "@/components/kanji/stroke-props";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { GUTTER } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { getRivalKeyword } from "./feedback";
import { createInkPath } from "./ink-path";
import { StaticStroke } from "./StaticStroke";
import { StrokeLayer } from "./StrokeLayer";
import { SINGLE_LINE_PROPS } from "./text-props";

/** Colour alone would not mark a stroke for everyone. */
const HALO_PROPS = { ...STROKE_PROPS, strokeWidth: 11, strokeOpacity: 0.2 };

interface ConfusionCardProps {
  kanji: Kanji;
  confusion: Confusion;
  size: number;
}

/** The learner's ink beside the right kanji, with the stroke that tells them apart marked. */
export function ConfusionCard({ kanji, confusion, size }: ConfusionCardProps) {
  const { colors } = useTheme();
  const figureProps = { size: size / 2 - GUTTER, markedIndex: confusion.difference.strokeIndex };
  return (
    <Card style={[styles.card, { width: size, height: size }]}>
      <MarkedFigure
        {...figureProps}
        caption="You wrote"
        paths={fitToModel(kanji, confusion.strokes).map(createInkPath)}
        markColor={colors.danger}
        keyword={getRivalKeyword(confusion)}
      />
      <MarkedFigure
        {...figureProps}
        caption="This one is"
        paths={kanji.strokes}
        markColor={colors.accent}
        keyword={kanji.keyword}
      />
    </Card>
  );
}

interface MarkedFigureProps {
  caption: string;
  keyword: string;
  paths: readonly string[];
  markedIndex: number;
  markColor: string;
  size: number;
}

function MarkedFigure({
  caption,
  keyword,
  paths,
  markedIndex,
  markColor,
  size,
}: MarkedFigureProps) {
  const { colors } = useTheme();
  const markedPath = paths[markedIndex]!;
  const otherPaths = paths.filter((_, index) => index !== markedIndex);
  return (
    <View
      accessible
      role="img"
      aria-label={`${caption} ${keyword}`}
      style={{ width: size, gap: 8 }}
    >
      <AppText variant="caption" color="muted" align="center" {...SINGLE_LINE_PROPS}>
        {caption}
      </AppText>
      <View style={{ height: size }}>
        <StrokeLayer>
          <Path {...HALO_PROPS} d={markedPath} stroke={markColor} />
          <StaticStroke path={otherPaths.join("")} color={colors.text} />
          <StaticStroke path={markedPath} color={markColor} />
        </StrokeLayer>
      </View>
      <AppText variant="bodyStrong" align="center" {...SINGLE_LINE_PROPS}>
        {keyword}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0 },
});
