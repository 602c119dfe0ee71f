import { Children, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

import type { ColorName } from "@/constants/palette";
import { FONT_FAMILIES, TEXT_STYLES, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

// CJK blocks, surrogates of the ideographic planes, and full-width forms.
const JAPANESE_RUN = /((?:[\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF]|[\uD840-\uD8BF].)+)/;

/** iOS scales text by up to 3.6, at which one word of a title is wider than the screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 2,
  title: 2,
  figure: 2.5,
  heading: 2.75,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        styles[variant],
        { color: colors[color] },
        align && { textAlign: align },
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
    >
      {Children.map(children, applyJapaneseFont)}
    </Text>
  );
}

/** Android falls back to Chinese glyph forms unless Japanese text has the bundled font. */
function applyJapaneseFont(child: ReactNode): ReactNode {
  if (typeof child !== "string" || !JAPANESE_RUN.test(child)) return child;
  return child.split(JAPANESE_RUN).map((run, index) =>
    JAPANESE_RUN.test(run) ? (
      <Text key={index} style={styles.japanese} accessibilityLanguage="ja">
        {run}
      </Text>
    ) : (
      run
    ),
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // With a fixed line height, a rounding error in the frame makes iOS shrink the text to 4 points.
  fitted: { lineHeight: undefined, includeFontPadding: false },
  japanese: { fontFamily: FONT_FAMILIES.japanese },
});
