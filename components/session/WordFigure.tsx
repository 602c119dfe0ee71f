import type { Word } from "@sumizora/core";
import { StyleSheet, Text, View } from "react-native";

import type { Theme } from "@/constants/palette";
import { FONT_FAMILIES } from "@/constants/typography";
import { useCardContentWidth } from "@/hooks/useCardContentWidth";
import { useTheme } from "@/hooks/useTheme";

const MAX_CHARACTER_SIZE = 88;
const READING_SIZE_RATIO = 0.28;
const MIN_READING_SIZE = 13;

/** Leaves room for readings that are wider than their kanji. */
const WIDTH_SHARE = 0.9;

/** A large word. Unless `isPlain`, each kanji has a colour, and its reading above it. */
export function WordFigure({ word, isPlain = false }: { word: Word; isPlain?: boolean }) {
  const theme = useTheme();
  const fittingSize = (WIDTH_SHARE * useCardContentWidth()) / [...word.text].length;
  const fontSize = Math.min(MAX_CHARACTER_SIZE, fittingSize);
  const readingSize = Math.max(MIN_READING_SIZE, READING_SIZE_RATIO * fontSize);

  return (
    <View
      accessible
      role="img"
      aria-label={isPlain ? word.text : `${word.text}, ${word.reading}`}
      accessibilityLanguage="ja"
      style={styles.word}
    >
      {word.segments.map(({ text, reading }, index) => {
        const color = isPlain ? theme.colors.text : getSegmentColor(theme, word, text);
        return (
          <View key={index} style={styles.segment}>
            {!isPlain && reading !== text && (
              <Text
                allowFontScaling={false}
                style={[styles.text, { color, fontSize: readingSize }]}
              >
                {reading}
              </Text>
            )}
            <Text
              allowFontScaling={false}
              style={[styles.text, { color, fontSize, marginTop: -fontSize / 5 }]}
            >
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** Returns the colour of the segment that holds `text`, or the ink colour for kana. */
export function getSegmentColor({ partColors, colors }: Theme, word: Word, text: string): string {
  const kanjiSegments = word.segments.filter((segment) => segment.reading !== segment.text);
  const index = kanjiSegments.findIndex((segment) => segment.text.includes(text));
  return partColors[index % partColors.length] ?? colors.text;
}

const styles = StyleSheet.create({
  word: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "center",
  },
  segment: { alignItems: "center" },
  text: { fontFamily: FONT_FAMILIES.japanese, includeFontPadding: false },
});
