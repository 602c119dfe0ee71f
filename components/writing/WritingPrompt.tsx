import { getWordCue, type Kanji } from "@sumizora/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ReadingsText } from "@/components/kanji/ReadingsText";
import { AppText } from "@/components/ui/AppText";

import { BlankedWord } from "./BlankedWord";
import { MAX_FONT_SCALE, SINGLE_LINE_PROPS } from "./text-props";
import { useIsCompact } from "./useIsCompact";

const CORNER_WIDTH = 68;
/** In title type, a longer keyword does not fit beside the corner action. */
const MAX_TITLE_LENGTH = 12;
const MAX_READING_COUNT = 2;

interface WritingPromptProps {
  kanji: Kanji;
  /** Gives a word in place of the readings. */
  isFromMemory?: boolean;
  caption?: string;
  cornerAction?: ReactNode;
}

/** Names the kanji to write without showing it. */
export function WritingPrompt({ kanji, isFromMemory, caption, cornerAction }: WritingPromptProps) {
  const isCompact = useIsCompact();
  const hasCorner = cornerAction !== undefined;
  const isCentered = !(isCompact && hasCorner);
  const isTitle = !isCompact && kanji.keyword.length <= MAX_TITLE_LENGTH;
  const cue = isFromMemory ? getWordCue(kanji) : undefined;

  return (
    <View style={[styles.prompt, isCentered && styles.centered]}>
      {caption !== undefined && !isCompact && (
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption}
        </AppText>
      )}
      <AppText
        variant={isTitle ? "title" : "figure"}
        role="heading"
        style={hasCorner && (isCentered ? styles.betweenCorners : styles.besideCorner)}
        {...SINGLE_LINE_PROPS}
      >
        {kanji.keyword}
      </AppText>
      {cue ? (
        <BlankedWord cue={cue} />
      ) : (
        <ReadingsText
          readings={kanji.mainReadings.slice(0, MAX_READING_COUNT).map(({ text }) => text)}
          variant={isCompact ? "caption" : "callout"}
          color="muted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
      )}
      <View style={styles.corner}>{cornerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: 48, justifyContent: "center" },
  centered: { alignItems: "center" },
  betweenCorners: { marginHorizontal: CORNER_WIDTH },
  besideCorner: { marginRight: CORNER_WIDTH, marginTop: 6 },
  corner: { position: "absolute", top: 0, right: 0 },
});
