import type { KanjiSummary } from "@sumizora/core";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { BaseText } from "@/components/ui/BaseText";
import { getColorStyle, memoizeStyle } from "@/components/ui/registered-styles";
import { FONT_FAMILIES } from "@/constants/typography";
import { useKanji } from "@/hooks/useCatalogue";
import { useTheme } from "@/hooks/useTheme";

import { STROKE_PROPS, STROKE_VIEW_BOX } from "./stroke-props";

const LINE_HEIGHT_RATIO = 1.25;

interface GlyphProps {
  item: KanjiSummary;
  size: number;
  color?: string;
}

/** One character in its handwritten form: typeset, or drawn from strokes if the font lacks it. */
export function Glyph({ item, size, color }: GlyphProps) {
  const { colors } = useTheme();
  const inkColor = color ?? colors.text;
  if (!item.hasFontGlyph) return <DrawnGlyph item={item} size={size} color={inkColor} />;
  return (
    <BaseText
      allowFontScaling={false}
      accessibilityLanguage="ja"
      style={[getFontStyle(size), getColorStyle(inkColor)]}
    >
      {item.id}
    </BaseText>
  );
}

function DrawnGlyph({ item, size, color }: Required<GlyphProps>) {
  const kanji = useKanji(item.id);
  return (
    <View role="img" aria-label={item.id}>
      <Svg width={size} height={getLineHeight(size)} viewBox={STROKE_VIEW_BOX}>
        {kanji && <Path {...STROKE_PROPS} d={kanji.strokes.join("")} stroke={color} />}
      </Svg>
    </View>
  );
}

/** Whole points, because a fraction leaves seams between the rows of a virtualised list. */
function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * LINE_HEIGHT_RATIO);
}

const getFontStyle = memoizeStyle((fontSize: number) => ({
  fontFamily: FONT_FAMILIES.kanji,
  fontSize,
  lineHeight: getLineHeight(fontSize),
  includeFontPadding: false,
}));
