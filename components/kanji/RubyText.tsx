import type { RubyRun } from "@sumizora/core";
import { StyleSheet, Text, View } from "react-native";

import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

const READING_SIZE_RATIO = 0.46;
/** Beyond this, a word of four kanji is wider than a small phone. */
const MAX_FONT_SIZE = 60;

/** A Latin word, or any one character. */
const PLAIN_PIECE = /[\w']{1,20}|[^\r][\udc00-\udfff]?/g;
/** No line starts with one of these, unless more than a few come together. */
const CLOSING_MARK = /^[、。，．！？!?」』）ゃゅょっャュョッー]$/;
const MAX_CLUSTER_LENGTH = 4;

interface RubyTextProps {
  /** A run whose reading equals its text is shown without it. */
  runs: readonly RubyRun[];
  size?: number;
  /** Chooses the characters that are underlined in the accent colour. */
  isMarked?: (character: string) => boolean;
}

/** Japanese text with furigana. It wraps between its runs, and anywhere in a run with no reading. */
export function RubyText({ runs, size = 24, isMarked }: RubyTextProps) {
  const { colors } = useTheme();
  const maxFontSizeMultiplier = Math.max(1, MAX_FONT_SIZE / size);
  const writtenText = runs.map((run) => run.text).join("");
  const spokenText = runs.map((run) => run.reading ?? run.text).join("");
  const markStyle = [styles.mark, { color: colors.accent, textDecorationColor: colors.accent }];

  function renderPiece({ text, reading = " " }: RubyRun, index: number) {
    return (
      <View key={index} style={styles.piece}>
        <Text
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={[styles.text, { color: colors.muted, fontSize: size * READING_SIZE_RATIO }]}
        >
          {reading}
        </Text>
        <Text
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={[styles.text, { color: colors.text, fontSize: size, marginTop: -size / 5 }]}
        >
          {Array.from(text, (character, offset) => (
            <Text key={offset} style={isMarked?.(character) && markStyle}>
              {character}
            </Text>
          ))}
        </Text>
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${writtenText}, ${spokenText}`}
      accessibilityLanguage="ja"
      style={styles.paragraph}
    >
      {groupIntoClusters(runs.flatMap(splitIntoPieces)).map((pieces, index) =>
        pieces[0]!.text === "\n" ? (
          <View key={index} style={styles.lineBreak} />
        ) : (
          <View key={index} style={styles.cluster}>
            {pieces.map(renderPiece)}
          </View>
        ),
      )}
    </View>
  );
}

function splitIntoPieces(run: RubyRun): RubyRun[] {
  if (run.reading !== undefined && run.reading !== run.text) return [run];
  return (run.text.match(PLAIN_PIECE) ?? []).map((text) => ({ text }));
}

/** A line may break only between clusters. */
function groupIntoClusters(pieces: readonly RubyRun[]): RubyRun[][] {
  const clusters: RubyRun[][] = [];
  for (const piece of pieces) {
    const last = clusters.at(-1);
    const isOpen = last && last[0]!.text !== "\n" && last.length < MAX_CLUSTER_LENGTH;
    if (isOpen && CLOSING_MARK.test(piece.text)) last.push(piece);
    else clusters.push([piece]);
  }
  return clusters;
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end" },
  cluster: { maxWidth: "100%", flexDirection: "row", alignItems: "flex-end" },
  piece: { flexShrink: 1, alignItems: "center" },
  lineBreak: { width: "100%" },
  text: { fontFamily: FONT_FAMILIES.japanese, includeFontPadding: false },
  mark: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
});
