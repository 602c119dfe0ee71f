import type { KanjiSummary } from "@sumizora/core";
import { Text, View, type TextStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import { FONT_FAMILIES } from "@/constants/typography";
import { useKanji } from "@/hooks/useCatalogue";
import { useTheme } from "@/hooks/useTheme";

import { STROKE_PROPS, STROKE_VIEW_BOX } from "./stroke-props";

const HEIGHT_RATIO = 1.25;
/** Klee One's ascent plus descent, in ems. */
const FONT_LINE_HEIGHT_RATIO = 1.448;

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
    <Text
      allowFontScaling={false}
      accessibilityLanguage="ja"
      style={[getFontStyle(size), { color: inkColor }]}
    >
      {item.id}
    </Text>
  );
}

function DrawnGlyph({ item, size, color }: Required<GlyphProps>) {
  const kanji = useKanji(item.id);
  return (
    <View role="img" aria-label={item.id}>
      <Svg width={size} height={getHeight(size)} viewBox={STROKE_VIEW_BOX}>
        {kanji && <Path {...STROKE_PROPS} d={kanji.strokes.join("")} stroke={color} />}
      </Svg>
    </View>
  );
}

/** Whole points, because a fraction leaves seams between the rows of a virtualised list. */
function getHeight(fontSize: number): number {
  return Math.round(fontSize * HEIGHT_RATIO);
}

/** iOS does not centre a line that is lower than the font's own, so margins trim the excess. */
function getFontStyle(fontSize: number): TextStyle {
  const excess = Math.ceil((fontSize * FONT_LINE_HEIGHT_RATIO - getHeight(fontSize)) / 2);
  return {
    fontFamily: FONT_FAMILIES.kanji,
    fontSize,
    lineHeight: getHeight(fontSize) + 2 * excess,
    marginVertical: -excess,
    includeFontPadding: false,
  };
}
