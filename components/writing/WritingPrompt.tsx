import type { Kanji } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { ReadingsText } from "@/components/kanji/ReadingsText";
import { AppText } from "@/components/ui/AppText";

import { MAX_FONT_SCALE } from "./text-props";

const MAX_READING_COUNT = 2;
const TEXT_PROPS = { align: "center", maxFontSizeMultiplier: MAX_FONT_SCALE } as const;

interface WritingPromptProps {
  kanji: Kanji;
  caption?: string;
  isCompact: boolean;
}

/** Names the kanji to write without showing it. */
export function WritingPrompt({ kanji, caption, isCompact }: WritingPromptProps) {
  const readings = kanji.mainReadings.slice(0, MAX_READING_COUNT).map(({ text }) => text);
  return (
    <View style={styles.prompt}>
      {caption !== undefined && (
        <AppText variant="caption" color="muted" {...TEXT_PROPS}>
          {caption}
        </AppText>
      )}
      <AppText variant={isCompact ? "figure" : "title"} role="heading" {...TEXT_PROPS}>
        {kanji.keyword}
      </AppText>
      {readings.length > 0 && (
        <ReadingsText
          readings={readings}
          variant={isCompact ? "caption" : "callout"}
          color="muted"
          {...TEXT_PROPS}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1 },
});
